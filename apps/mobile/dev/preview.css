/* Makes the browser lay out as a phone does. */

/* A covered screen keeps its size. At size zero, a virtualised list would render every row. */
div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A multiline field grows with its text. */
textarea {
  field-sizing: content;
}
