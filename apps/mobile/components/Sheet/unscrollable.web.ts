/**
 * A browser scrolls hidden overflow to reach a focused field, which would lift a sliding sheet.
 * The library hides it with an inline style, so this must stay out of a style sheet to win.
 */
export const unscrollable = { overflowX: 'clip', overflowY: 'clip' };
