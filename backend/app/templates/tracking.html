{% extends "page.html" %}
{% from "tracking_text.txt" import translations %}
{% set text = translations[language] %}
{% set icons = {
  "active": {"tone": "primary", "path": "M12 2.5l9 4.5v10l-9 4.5L3 17V7zM3 7l9 4.5L21 7M12 11.5v10"},
  "delivered": {"tone": "success", "path": "M4 13l5 5L20 7"},
  "cancelled": {"tone": "danger", "path": "M5 5l14 14M19 5L5 19"},
} %}

{% macro format_time(timestamp) %}
{% set time = timestamp.astimezone(time_zone) %}
{{ time.hour % 12 or 12 }}:{{ "%02d" % time.minute }} {{ text.day_periods[time.hour // 12] }}
{% endmacro %}

{% block title %}{{ text.title }}{% endblock %}

{% block head %}<script src="/static/tracking.js" defer></script>{% endblock %}

{% block header_action %}
<a class="language" href="?language={{ text.other_language_code }}" lang="{{ text.other_language_code }}">{{ text.other_language }}</a>
{% endblock %}

{% block content %}
{% if order %}
{% set is_active = order.tab == "active" %}
<section class="hero"{% if is_active %} data-active{% endif %}>
  <svg class="{{ icons[order.tab].tone }}" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ icons[order.tab].path }}"/></svg>
  <h1>{{ text.headlines[order.status] }}</h1>
  <p class="muted"><bdi>{{ order.business_name }}</bdi> · {{ text.order }} <bdi>#{{ order.number }}</bdi></p>
</section>
{% if is_active and order.cod_kwd %}
<section class="amount-card">
  <p>{{ text.cash }}</p>
  <p><strong>{{ order.cod_kwd }}</strong> {{ text.currency }}</p>
</section>
{% endif %}
<ol class="card timeline">
  {% for event in order.events %}
  <li class="reached"{% if loop.last %} aria-current="step"{% endif %}>
    {{ text.steps[event.status] }}
    <time class="muted" datetime="{{ event.at.isoformat(timespec='seconds') }}">{{ format_time(event.at) }}</time>
  </li>
  {% endfor %}
  {% for status in delivery_sequence[order.events | length:] if is_active %}
  <li class="muted">{{ text.steps[status] }}</li>
  {% endfor %}
</ol>
<dl class="card facts">
  <dt class="muted">{{ text.area }}</dt>
  <dd>{{ areas[order.area]["name_" ~ language] }}</dd>
  {% if order.company_name %}
  <dt class="muted">{{ text.company }}</dt>
  <dd><bdi>{{ order.company_name }}</bdi></dd>
  {% endif %}
</dl>
{% else %}
<section class="hero">
  <svg class="warning" viewBox="0 0 24 24" aria-hidden="true"><circle cx="12" cy="12" r="10"/><path d="M12 6v6l4 2"/></svg>
  <h1>{{ text.ended_title }}</h1>
  <p class="muted">{{ text.ended_message }}</p>
</section>
{% endif %}
{% endblock %}
