import { formatMoney, formatPhone, type Receipt, type ReceiptLine } from '@homebell/domain';
import { Paper, type Words } from './paper.ts';

const INK = '#0F172A';
const QUIET = '#526076';
const BORDER = '#E2E8F0';
const BRAND = '#4F46E5';
const BELL = '#FBBF24';

const style =
  (size: number, weight: Words['weight'], color: string) =>
  (text: string): Words => ({ text, size, weight, color });

const wordmark = style(26, 'bold', BRAND);
const heading = style(16, 'bold', INK);
const strong = style(11, 'bold', INK);
const body = style(11, 'normal', INK);
const quiet = style(11, 'normal', QUIET);
const caption = style(9.5, 'normal', QUIET);

function printLines(paper: Paper, lines: ReceiptLine[], currency: string): void {
  for (const { label, detail, amountMinor } of lines) {
    paper.rule(BORDER, 1);
    paper.gap(10);
    paper.row(body(label), body(formatMoney(amountMinor, currency)));
    paper.paragraph(caption(detail));
    paper.gap(10);
  }
}

function printHead(paper: Paper, { receiptNo, facts }: Receipt): void {
  paper.paragraph(wordmark('Homebell'));
  paper.gap(6);
  paper.rule(BELL, 3);
  paper.gap(28);
  paper.paragraph(heading(`Receipt ${receiptNo}`));
  paper.gap(8);
  for (const { label, value } of facts) {
    paper.gap(4);
    paper.fact(quiet(label), body(value));
  }
}

function printLateFees(paper: Paper, { lateFees, currency }: Receipt): void {
  paper.gap(32);
  paper.paragraph(strong('Late fees'));
  paper.paragraph(caption("A fee is kept from its ride's fare. It isn't charged on top."));
  paper.gap(10);
  printLines(paper, lateFees, currency);
}

export function printReceipt(receipt: Receipt, supportPhone: string): Buffer {
  const { receiptNo, currency, lines, totalMinor, lateFees } = receipt;
  const paper = new Paper(`Homebell receipt ${receiptNo}`);

  printHead(paper, receipt);
  paper.gap(28);
  printLines(paper, lines, currency);
  paper.rule(INK, 1);
  paper.gap(10);
  paper.row(heading('Total paid'), heading(formatMoney(totalMinor, currency)));
  if (lateFees.length > 0) printLateFees(paper, receipt);

  paper.gap(36);
  paper.paragraph(caption(`Questions? Call ${formatPhone(supportPhone)} and quote ${receiptNo}.`));
  return paper.finish();
}
