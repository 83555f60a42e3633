const decimalsByCurrency = new Map<string, number>();

/** How many decimals the currency's smallest unit takes: 2 for pounds, 0 for yen. */
export function decimalsOf(currency: string): number {
  let decimals = decimalsByCurrency.get(currency);
  if (decimals === undefined) {
    const format = new Intl.NumberFormat('en', { style: 'currency', currency });
    decimals = format.resolvedOptions().maximumFractionDigits ?? 2;
    decimalsByCurrency.set(currency, decimals);
  }
  return decimals;
}

/** Halves go up, also those that a float holds a hair too low, such as 1.005. */
export function roundHalfUp(value: number, decimals = 0): number {
  const scale = 10 ** decimals;
  return Math.round(Number((value * scale).toPrecision(14))) / scale;
}

export function roundMoney(amount: number, currency: string): number {
  return roundHalfUp(amount, decimalsOf(currency));
}
