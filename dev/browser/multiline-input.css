/* A multiline input grows with its text on iOS and Android. A browser's textarea must opt in. */
textarea {
  field-sizing: content;
}
