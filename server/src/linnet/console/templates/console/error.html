{% extends "console/layout.html" %}
{% from "status_icon.html" import render_status_icon %}

{% block title %}Error{% endblock %}

{% block content %}
  <section class="card stack centered empty" role="alert">
    {{ render_status_icon("warning") }}
    {% if error.code == "rate_limited" %}
      <h1>Too many attempts</h1>
      <p class="muted">Try again in {{ (error.retry_after_seconds / 60) | round(method="ceil") | int }} min.</p>
    {% elif error.code == "not_found" %}
      <h1>Not found</h1>
      <p class="muted">This report or its attachment no longer exists.</p>
    {% elif error.code == "invalid_request" %}
      <h1>Nothing was changed</h1>
      <p class="muted">The page was out of date. Go back and try again.</p>
    {% else %}
      <h1>Nothing was changed</h1>
      <p class="muted">The server could not complete the request. Try again in a moment.</p>
    {% endif %}
    <a class="button" href="{{ url_for('console.show_reports') }}">Back to the console</a>
  </section>
{% endblock %}
