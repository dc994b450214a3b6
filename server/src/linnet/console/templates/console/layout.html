{% extends "base.html" %}

{% block head %}
  <meta name="robots" content="noindex" />
  <link rel="stylesheet" href="{{ url_for('website.send_asset', filename='console.css') }}" />
{% endblock %}
