/* A phone draws no focus outline inside a text field; the field's own border shows focus. */
input:focus,
textarea:focus {
  outline: none;
}
