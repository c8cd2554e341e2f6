/*
 * On a phone, a covered screen keeps its layout and is not drawn. In a browser the stack navigator
 * uses `display: none`, under which every list row measures 0 pt and FlashList mounts them all, and
 * the tab navigator keeps drawing each tab behind the current one.
 */
#root [aria-hidden='true'][style*='display: none'],
#root [style*='z-index: -1']:has(> [aria-hidden='true']) {
  display: flex !important;
  visibility: hidden;
  content-visibility: hidden;
}
