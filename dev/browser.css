/* On a phone, a multiline TextInput grows with its text. */
textarea {
  field-sizing: content;
}

/* On a phone, a long-press or a drag does not select the text of a label. */
body {
  background: #0a0a0a;
  user-select: none;
}

/* A phone finds the target of a touch when it lands. A browser records every target on each paint. */
[data-testid='sheet-layer'] > :not([role='img']) {
  pointer-events: none;
}

/* A phone moves a transformed view without drawing it again. A browser needs this hint to do so. */
[data-testid='sheet-layer'] {
  will-change: transform;
}

/* A clipping view cannot scroll on a phone. A browser scrolls a bottom sheet's to reveal a control. */
[data-testid='bottom-sheet'] > div {
  overflow: clip !important;
}
