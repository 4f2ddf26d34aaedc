/** Replaces the spaces of a short `text`, such as a date, with non-breaking ones. */
export function preventLineBreaks(text) {
  return text.replaceAll(' ', '\u00a0');
}
