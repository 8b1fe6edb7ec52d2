<!doctype html>
<html lang="{{ language }}" dir="{{ 'rtl' if language == 'ar' else 'ltr' }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex, nofollow">
    <link rel="icon" href="/static/logo.svg">
    <link rel="stylesheet" href="/static/page.css">
    <title>{% block title %}{% endblock %}</title>
    {% block head %}{% endblock %}
  </head>
  <body>
    <header>
      <img src="/static/logo.svg" width="40" height="40" alt="">
      <strong class="brand">{{ 'طارش' if language == 'ar' else 'Tarish' }}</strong>
      {% block header_action %}{% endblock %}
    </header>
    <main aria-live="polite">{% block content %}{% endblock %}</main>
  </body>
</html>
