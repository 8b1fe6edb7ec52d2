{% extends "page.html" %}
{% set text = {
  "en": {
    "title": "Wallet top-up", "mode": "Test mode", "currency": "KWD", "choose": "Choose a test card",
    "succeeds": "Succeeds", "declines": "Declines", "pay": "Pay now", "note": "No real money moves.",
    "paid": "Payment received", "failed": "Card declined", "return": "Return to Tarish",
  },
  "ar": {
    "title": "شحن المحفظة", "mode": "وضع التجربة", "currency": "د.ك", "choose": "اختر بطاقة تجريبية",
    "succeeds": "تنجح", "declines": "تُرفض", "pay": "ادفع الآن", "note": "لن يُخصم أي مبلغ حقيقي.",
    "paid": "تم استلام المبلغ", "failed": "رُفضت البطاقة", "return": "العودة إلى طارش",
  },
}[language] %}

{% block title %}{{ text.title }}{% endblock %}

{% block head %}
<style>
  label { display: flex; align-items: center; gap: 12px; cursor: pointer; }
  label:has(:checked) { border-color: var(--primary); outline: 1px solid var(--primary); }
  label .chip { margin-inline-start: auto; }
  input { width: 20px; height: 20px; accent-color: var(--primary); }
</style>
{% endblock %}

{% block header_action %}<span class="chip warning">{{ text.mode }}</span>{% endblock %}

{% block content %}
<section class="amount-card">
  <p>{{ text.title }}</p>
  <p><strong>{{ payment.request.amount }}</strong> {{ text.currency }}</p>
</section>
{% if payment.status == "pending" %}
<form method="post">
  <div>
    <h1>{{ text.choose }}</h1>
    <p class="muted">{{ text.note }}</p>
  </div>
  <label class="card">
    <input type="radio" name="card" value="{{ succeeding_card }}" checked>
    <strong dir="ltr">{{ succeeding_card }}</strong>
    <span class="chip success">{{ text.succeeds }}</span>
  </label>
  <label class="card">
    <input type="radio" name="card" value="{{ declining_card }}">
    <strong dir="ltr">{{ declining_card }}</strong>
    <span class="chip danger">{{ text.declines }}</span>
  </label>
  <button class="button">{{ text.pay }}</button>
</form>
{% else %}
<section class="hero">
  {% if payment.status == "paid" %}
  <svg class="success" viewBox="0 0 24 24" aria-hidden="true"><path d="M4 13l5 5L20 7"/></svg>
  {% else %}
  <svg class="danger" viewBox="0 0 24 24" aria-hidden="true"><path d="M5 5l14 14M19 5L5 19"/></svg>
  {% endif %}
  <h1>{{ text[payment.status] }}</h1>
</section>
<a class="button" href="{{ payment.request.return_url }}">{{ text.return }}</a>
<script>
  // The browser preview opens this page as a popup, which cannot follow the app's URL scheme.
  document.querySelector('a').addEventListener('click', (event) => {
    if (!window.opener) return;
    event.preventDefault();
    window.close();
  });
</script>
{% endif %}
{% endblock %}
