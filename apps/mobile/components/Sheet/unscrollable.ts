/** On a phone, hidden overflow never scrolls. */
export const unscrollable = {};
