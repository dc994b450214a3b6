{% extends "console/layout.html" %}
{% from "console/report.html" import ACTION_RESULTS, render_report with context %}
{% from "status_icon.html" import render_status_icon %}

{% block title %}Reports{% endblock %}

{% block navigation %}
  <span class="muted">{{ g.operator.email }}</span>
  <form method="post" action="{{ url_for('.handle_sign_out') }}">
    {{ form.csrf_token }}
    <button class="button neutral">Sign out</button>
  </form>
{% endblock %}

{% block content %}
  <header class="row spread">
    <h1>Reports</h1>
    <nav class="tabs" aria-label="Status">
      <a href="{{ url_for('.show_reports') }}" aria-current="{{ 'page' if status == 'open' else 'false' }}">Open ({{ open_count }})</a>
      <a href="{{ url_for('.show_reports', status='resolved') }}" aria-current="{{ 'page' if status == 'resolved' else 'false' }}">Resolved</a>
    </nav>
  </header>

  {% for action_type in get_flashed_messages() %}
    <p class="notice success" role="status">{{ ACTION_RESULTS[action_type] }}. The report is under Resolved.</p>
  {% endfor %}

  {% for report in reports %}
    {{ render_report(report) }}
  {% else %}
    <section class="card stack centered empty">
      {{ render_status_icon("success") }}
      {% if status == "open" %}
        <h2>No open reports</h2>
        <p class="muted">You will get an email when a new one arrives.</p>
      {% else %}
        <h2>No resolved reports</h2>
        <p class="muted">Reports move here once an operator acts on them.</p>
      {% endif %}
    </section>
  {% endfor %}

  {% if reports.pages > 1 %}
    <nav class="row" aria-label="Pages">
      {% if reports.has_prev %}
        <a class="button neutral" href="{{ url_for('.show_reports', status=status, page=reports.prev_num) }}">Previous</a>
      {% endif %}
      <span class="muted">Page {{ reports.page }} of {{ reports.pages }}</span>
      {% if reports.has_next %}
        <a class="button neutral" href="{{ url_for('.show_reports', status=status, page=reports.next_num) }}">Next</a>
      {% endif %}
    </nav>
  {% endif %}
{% endblock %}
