{% extends "console/layout.html" %}

{% block title %}Sign in{% endblock %}

{% block content %}
  <form method="post" class="card stack dialog">
    <h1>Operator console</h1>
    <p class="muted">Sign in to review reports.</p>
    {% if form.csrf_token.errors %}
      <p class="notice danger" role="alert">This page expired. Enter your password again.</p>
    {% elif form.is_submitted() %}
      <p class="notice danger" role="alert">The email or password is incorrect.</p>
    {% endif %}
    {{ form.csrf_token }}
    {{ form.email.label(class="label") }}
    {{ form.email(autocomplete="username", autofocus=true) }}
    {{ form.password.label(class="label") }}
    {{ form.password(autocomplete="current-password") }}
    <button class="button">Sign in</button>
  </form>
{% endblock %}
