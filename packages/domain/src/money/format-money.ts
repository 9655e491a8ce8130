const formats = new Map<string, Intl.NumberFormat>();

/** Building a format costs far more than using one, and lists show many amounts. */
function formatFor(currency: string): Intl.NumberFormat {
  const format =
    formats.get(currency) ?? new Intl.NumberFormat('en', { style: 'currency', currency });
  formats.set(currency, format);
  return format;
}

/** 100 for pounds, 1 for yen. */
export function minorUnitsPerMajor(currency: string): number {
  return 10 ** (formatFor(currency).resolvedOptions().maximumFractionDigits ?? 2);
}

/** "£7.20" */
export function formatMoney(amountMinor: number, currency: string): string {
  return formatFor(currency).format(amountMinor / minorUnitsPerMajor(currency));
}
