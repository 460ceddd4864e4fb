/* On a phone, a multiline TextInput grows with its text. */
textarea {
  field-sizing: content;
}

/* On a phone, a long-press or a drag does not select the text of a label. */
body {
  background: #0a0a0a;
  user-select: none;
}
