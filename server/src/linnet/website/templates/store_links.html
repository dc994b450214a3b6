{% if app_store_url or play_store_url %}
  <p class="row muted">
    {{ locale.texts.no_app }}
    {% if app_store_url %}<a href="{{ app_store_url }}">App Store</a>{% endif %}
    {% if play_store_url %}<a href="{{ play_store_url }}">Google Play</a>{% endif %}
  </p>
{% endif %}
