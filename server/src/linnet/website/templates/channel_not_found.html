{% extends "base.html" %}
{% from "status_icon.html" import render_status_icon %}

{% block title %}{{ locale.texts.not_found_title }}{% endblock %}

{% block content %}
  <section class="card stack centered empty">
    {{ render_status_icon("warning") }}
    <h1>{{ locale.texts.not_found_title }}</h1>
    <p class="muted">{{ locale.texts.not_found_message }}</p>
    {% include "store_links.html" %}
  </section>
{% endblock %}
