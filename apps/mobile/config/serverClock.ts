let aheadOfPhone = 0;

export function setServerTime(iso: string): void {
  aheadOfPhone = Date.parse(iso) - Date.now();
}

/** The time by the server's clock, which every countdown and time rule follows. */
export function serverNow(): Date {
  return new Date(Date.now() + aheadOfPhone);
}
