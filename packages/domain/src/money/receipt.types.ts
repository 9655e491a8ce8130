export interface ReceiptLine {
  label: string;
  detail: string;
  amountMinor: number;
}

/** The server words it, so that the screen and the PDF say the same. */
export interface Receipt {
  receiptNo: string;
  currency: string;
  /** Who paid, for whom, and between which places. */
  facts: { label: string; value: string }[];
  /** What was paid, then each refund as a negative amount. */
  lines: ReceiptLine[];
  /** The sum of `lines`. */
  totalMinor: number;
  /** Each was held back from a cancelled ride's refund, so it adds nothing to the total. */
  lateFees: ReceiptLine[];
}
