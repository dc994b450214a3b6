{% extends "console/layout.html" %}

{% block title %}Error{% endblock %}

{% block content %}
  <section class="card stack dialog" role="alert">
    {% if error.code == "rate_limited" %}
      <h1>Too many attempts</h1>
      <p class="muted">Try again in {{ (error.retry_after_seconds / 60) | round(method="ceil") | int }} min.</p>
    {% else %}
      <h1>Nothing was changed</h1>
      <p class="muted">{{ error.message }}</p>
    {% endif %}
    <a class="button" href="{{ url_for('console.show_reports') }}">Back to the console</a>
  </section>
{% endblock %}
