/*
 * A covered screen keeps its size on a phone, but the navigator's web build sets `display: none`.
 * FlashList then measures each row as 0 high, and mounts all of them.
 */
#root [style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
