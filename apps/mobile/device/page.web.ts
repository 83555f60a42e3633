/** Screen readers choose their voice by it, and the browser its hyphenation. */
export function setPageLanguage(language: string): void {
  document.documentElement.lang = language;
}
