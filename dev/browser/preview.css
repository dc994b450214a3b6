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
