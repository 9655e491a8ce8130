export const receiptNumberOf = (serial: number) => `HB-${String(serial).padStart(7, '0')}`;

/** Reads "HB-0000012", "hb 12" and "#12" alike. Null if it can't be a receipt number. */
export function readReceiptNumber(typed: string): string | null {
  const [, serial] = /^(?:hb)?(\d+)$/i.exec(typed.replace(/[\s\p{P}]/gu, '')) ?? [];
  return serial ? receiptNumberOf(Number(serial)) : null;
}
