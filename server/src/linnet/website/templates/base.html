<!doctype html>
<html lang="{{ locale.language if locale else 'en' }}" dir="{{ locale.direction if locale else 'ltr' }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Linnet</title>
    <link rel="icon" href="{{ url_for('website.send_asset', filename='logo.svg') }}" />
    <link rel="stylesheet" href="{{ url_for('website.send_asset', filename='base.css') }}" />
    {% block head %}{% endblock %}
  </head>
  <body>
    <header class="site-header">
      <img src="{{ url_for('website.send_asset', filename='logo.svg') }}" alt="" width="36" height="36" />
      <strong>Linnet</strong>
      {% block navigation %}{% endblock %}
    </header>
    <main class="stack">{% block content %}{% endblock %}</main>
  </body>
</html>
