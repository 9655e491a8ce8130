import { formatMoney, minorUnitsPerMajor } from './format-money.ts';

/** "7.20", "7,2" or "1,200.50". A comma before exactly three digits groups thousands. */
const FIGURES = /^([1-9]\d{0,2}(?:,\d{3})+|\d*)(?:[.,](\d*))?$/;

const withoutSpaces = (text: string) => text.replace(/\s/g, '');

/** A typed amount in minor units, or null if it isn't an exact amount of this currency above 0. */
export function readAmount(typed: string, currency: string): number | null {
  const symbol = withoutSpaces(formatMoney(0, currency)).replace(/0.*/, '');
  const [, whole, fraction = ''] = FIGURES.exec(withoutSpaces(typed).replace(symbol, '')) ?? [];
  const decimals = Math.log10(minorUnitsPerMajor(currency));
  if (whole === undefined || fraction.length > decimals) return null;
  return Number(whole.replaceAll(',', '') + fraction.padEnd(decimals, '0')) || null;
}
