/** A browser scrolls hidden overflow to reach a focused field, which would lift a sliding sheet. */
export const unscrollable = { overflowX: 'clip', overflowY: 'clip' };
