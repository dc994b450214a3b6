{% extends "base.html" %}

{% set summary = channel.description or locale.texts.summary %}
{% set page_url = url_for("website.show_channel", slug=channel.slug, _external=True) %}
{% if channel.avatar_key %}
  {% set image_url = url_for("website.send_thumbnail", slug=channel.slug, media_key=channel.avatar_key, _external=True) %}
{% else %}
  {% set image_url = url_for("website.send_asset", filename="icon.png", _external=True) %}
{% endif %}

{% block title %}{{ channel.name }}{% endblock %}

{% block head %}
  <link rel="stylesheet" href="{{ url_for('website.send_asset', filename='channel.css') }}" />
  <link rel="canonical" href="{{ page_url }}" />
  <meta name="description" content="{{ summary }}" />
  <meta property="og:type" content="website" />
  <meta property="og:site_name" content="Linnet" />
  <meta property="og:title" content="{{ channel.name }}" />
  <meta property="og:description" content="{{ summary }}" />
  <meta property="og:url" content="{{ page_url }}" />
  <meta property="og:image" content="{{ image_url }}" />
  <meta name="twitter:card" content="summary" />
{% endblock %}

{% block content %}
  <section class="card stack centered channel">
    {% if channel.avatar_key %}
      <img class="channel-photo" src="{{ image_url }}" alt="" />
    {% else %}
      {# The logo would make any channel look official. #}
      <img class="channel-photo" src="{{ url_for('website.send_asset', filename='planet.svg') }}" alt="" />
    {% endif %}
    <div>
      <h1 dir="auto">{{ channel.name }}</h1>
      <p class="muted">{{ locale.format_count("followers", channel.follower_count) }}</p>
    </div>
    {% if channel.description %}
      <p class="user-text" dir="auto">{{ channel.description }}</p>
    {% endif %}
    <a class="button" href="linnet://c/{{ channel.slug }}">{{ locale.texts.open }}</a>
    {% include "store_links.html" %}
  </section>

  <h2 class="label">{{ locale.texts.latest_posts }}</h2>
  {% for post in posts %}
    <article class="card stack">
      {% if post.body %}
        <p class="user-text" dir="auto">{{ post.body }}</p>
      {% endif %}
      {% if post.media %}
        <img
          class="post-image"
          src="{{ url_for('website.send_thumbnail', slug=channel.slug, media_key=post.media_key) }}"
          alt="{{ locale.texts.video if post.media.kind == 'video' else locale.texts.photo }}"
          width="{{ post.media.width }}"
          height="{{ post.media.height }}"
          loading="lazy"
        />
        {% if post.media.kind == "video" %}
          <a href="linnet://c/{{ channel.slug }}">{{ locale.texts.watch }}</a>
        {% endif %}
      {% endif %}
      <p class="caption row spread">
        <time datetime="{{ post.created_at.isoformat(timespec='seconds') }}">{{ locale.format_date(post.created_at) }}</time>
        {% if post.like_count %}
          <span>{{ locale.format_count("likes", post.like_count) }}</span>
        {% endif %}
      </p>
    </article>
  {% else %}
    <p class="card centered muted">{{ locale.texts.no_posts }}</p>
  {% endfor %}
{% endblock %}
