{% set PATHS = {"success": "M31 45l9 9 18-19", "warning": "M44 30v18m0 10v.1"} %}

{% macro render_status_icon(status) %}
  <svg class="status-icon" viewBox="0 0 88 88" width="88" height="88" aria-hidden="true">
    <path d="{{ PATHS[status] }}" />
  </svg>
{% endmacro %}
