/* A phone draws no focus outline inside a text field; the field's own border shows focus. */
input:focus,
textarea:focus {
  outline: none;
}

/* On a phone, a multiline input starts at one line and grows with its text. */
textarea {
  field-sizing: content;
}
