{% extends "base.html" %}

{% block title %}Channel not found{% endblock %}

{% block content %}
  <section class="card stack centered">
    <h1>This channel doesn’t exist</h1>
    <p class="muted">The link may be mistyped, or the channel was deleted.</p>
  </section>
{% endblock %}
