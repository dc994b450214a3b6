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
