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

/* A covered screen keeps its layout, as on a phone. Without one, its rows would
   measure 0 high, and a virtualized list would render all of them. */
[inert][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

/* The browser ignores the app's lineBreakStrategyIOS. */
:lang(ko) {
  word-break: keep-all;
}

/* Chromium aligns a clamped line before it appends the ellipsis, so it clips the
   ellipsis of text aligned against its own direction, such as a Latin name in the
   Arabic interface. The scroll timeline selects text that overflows by a line. */
[style*="line-clamp"][style*="direction: ltr"][style*="text-align: right"],
[style*="line-clamp"][style*="direction: rtl"][style*="text-align: left"] {
  overflow: hidden;
  animation-name: align-truncated-text;
  animation-timeline: scroll(self);
  animation-range-start: calc(0.5lh - 100%);
}

@keyframes align-truncated-text {
  from,
  to {
    text-align: start;
  }
}
