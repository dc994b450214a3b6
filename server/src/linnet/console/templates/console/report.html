{% set ACTION_RESULTS = {
  "dismiss": "Dismissed",
  "remove_content": "Content removed",
  "suspend_user": "User suspended",
} %}
{% set REMOVAL_EFFECTS = {
  "message": "The message is deleted for everyone.",
  "post": "The post is deleted.",
  "channel": "The channel and all its posts are deleted.",
  "user": "The name, handle and photo are reset.",
} %}

{% macro render_time(time) %}
  <time datetime="{{ time.isoformat() }}">{{ time.strftime("%d %b %Y, %H:%M") }} UTC</time>
{% endmacro %}

{% macro render_user(user) %}
  {% if user.deleted_at %}
    Deleted account
  {% else %}
    <bdi>{{ user.display_name }}</bdi> <span class="muted">@{{ user.handle }}</span>
    {% if user.suspended_at %}<span class="chip danger">Suspended</span>{% endif %}
  {% endif %}
{% endmacro %}

{% macro render_media(media, url) %}
  {% if media.kind == "file" %}
    <a href="{{ url }}">Download <bdi>{{ media.file_name }}</bdi> ({{ media.size_bytes | filesizeformat }})</a>
  {% elif media.kind == "voice" %}
    <audio controls preload="none" src="{{ url }}"></audio>
  {% elif media.kind == "video" %}
    <video controls preload="metadata" src="{{ url }}"></video>
  {% else %}
    <a href="{{ url }}"><img src="{{ url }}" alt="Reported image" loading="lazy" /></a>
  {% endif %}
{% endmacro %}

{% macro render_confirmed_action(report, action_type, label, effect) %}
  {% set popover_id = action_type ~ "-" ~ report.id %}
  <button type="button" class="button danger" popovertarget="{{ popover_id }}">{{ label }}</button>
  <dialog id="{{ popover_id }}" class="card" aria-label="{{ label }}" popover>
    <div class="stack">
      <h2>{{ label }}?</h2>
      <p class="muted">{{ effect }}</p>
      <button class="button danger" name="action" value="{{ action_type }}">Confirm</button>
      <button type="button" class="button neutral" popovertarget="{{ popover_id }}" autofocus>Cancel</button>
    </div>
  </dialog>
{% endmacro %}

{% macro render_report(report) %}
  {% set target_count = target_counts[report.id] %}
  <article class="card stack">
    <header class="row spread">
      <div class="row">
        <h2>{{ report.target_type | capitalize }}</h2>
        <span class="chip {{ 'danger' if report.reason == 'abuse' else 'accent' }}">{{ report.reason | capitalize }}</span>
        <span class="chip neutral">{{ target_count }} {{ "report" if target_count == 1 else "reports" }}</span>
      </div>
      <span class="muted">{{ render_time(report.created_at) }}</span>
    </header>

    <figure class="snapshot stack">
      <figcaption class="label"><bdi>{{ report.title }}</bdi></figcaption>
      {% if report.media %}
        {{ render_media(report.media, url_for(".download_media", report_id=report.id)) }}
      {% endif %}
      {% if report.body %}
        {% if report.target_type == "user" %}<p class="caption">Latest messages to the reporter</p>{% endif %}
        <p class="user-text" dir="auto">{{ report.body }}</p>
      {% endif %}
    </figure>

    <dl>
      <dt class="label">Author</dt>
      <dd>{{ render_user(report.author) }}</dd>
      <dt class="label">Reporter</dt>
      <dd>{{ render_user(report.reporter) }}</dd>
      {% for action in report.actions %}
        <dt class="label">{{ ACTION_RESULTS[action.type] }}</dt>
        <dd>{{ action.operator.email }} <span class="muted">{{ render_time(action.created_at) }}</span></dd>
      {% endfor %}
    </dl>

    <form method="post" class="row" action="{{ url_for('.create_action', report_id=report.id, status=status, page=reports.page) }}">
      {{ form.csrf_token(id=false) }}
      {% if report.status == "open" %}
        <button class="button neutral" name="action" value="dismiss">Dismiss</button>
      {% endif %}
      {% if "remove_content" not in report.actions | map(attribute="type") %}
        {{ render_confirmed_action(report, "remove_content", "Remove content", REMOVAL_EFFECTS[report.target_type] ~ " This cannot be undone.") }}
      {% endif %}
      {% if not report.author.suspended_at and not report.author.deleted_at %}
        {{ render_confirmed_action(report, "suspend_user", "Suspend user", "The author is disconnected at once and cannot use Linnet until the suspension is lifted. Their content stays.") }}
      {% endif %}
    </form>
  </article>
{% endmacro %}
