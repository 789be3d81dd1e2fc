/* Screens behind the current one keep their layout, as on a phone. At size 0, a list loses its place. */
div[aria-hidden='true'][style*='display: none'],
div[style*='display: none']:has(> div[aria-hidden='true']) {
  display: flex !important;
  visibility: hidden;
}
