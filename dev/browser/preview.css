/* Makes the browser's controls behave like a phone's. */

* {
  scrollbar-width: none;
}

input,
textarea {
  min-width: 0;
  outline: none;
}

textarea {
  field-sizing: content;
}

/* Swipeable mirrors its panels through I18nManager, which is a stub in the browser. */
div:has(> [data-testid="swipe-actions"]) {
  direction: ltr;
}

[dir="rtl"] [data-testid="swipe-actions"] {
  direction: rtl;
}
