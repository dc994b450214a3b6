{% extends "base.html" %}

{% block title %}{{ locale.texts.not_found_title }}{% endblock %}

{% block content %}
  <section class="card stack centered empty">
    <h1>{{ locale.texts.not_found_title }}</h1>
    <p class="muted">{{ locale.texts.not_found_message }}</p>
  </section>
{% endblock %}
