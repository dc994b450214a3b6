.channel {
  margin-bottom: 8px;
  padding: 32px 24px 24px;
  background: radial-gradient(
    circle at 50% 80px,
    var(--accent-soft),
    var(--surface) 220px
  );
}

.channel .button {
  width: min(100%, 320px);
  min-height: 52px;
  margin-top: 8px;
}

.channel-photo {
  width: 96px;
  height: 96px;
  border-radius: 28%;
  object-fit: cover;
}

.post-image {
  width: 100%;
  height: auto;
  max-height: 480px;
  border-radius: 12px;
  background: var(--raised);
  object-fit: cover;
}
