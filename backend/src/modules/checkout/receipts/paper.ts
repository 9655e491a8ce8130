import { PDFDocument } from '@napi-rs/canvas';
import { fontFor, type Weight } from './typefaces.ts';
import { wrapText } from './wrap-text.ts';

export interface Words {
  text: string;
  size: number;
  weight: Weight;
  color: string;
}

// In points.
const A4 = { width: 595, height: 842 };
const MARGIN = 56;
const RIGHT = A4.width - MARGIN;
const LABEL_WIDTH = 80;
const AMOUNT_WIDTH = 130;
const TALLEST_ROW = 72;

const LINE_SPACING = 1.36;

/** Between these two marks, a line runs the way that its first letter does, as on a phone. */
const inOwnDirection = (line: string) => `\u2068${line}\u2069`;

/** An A4 document that is filled from the top, and takes a new page when one is full. */
export class Paper {
  private readonly pdf: PDFDocument;
  private page: ReturnType<PDFDocument['beginPage']>;
  private top = MARGIN;

  constructor(title: string) {
    this.pdf = new PDFDocument({ title });
    this.page = this.pdf.beginPage(A4.width, A4.height);
  }

  paragraph(words: Words): void {
    this.top += this.write(words, MARGIN, RIGHT);
  }

  fact(label: Words, value: Words): void {
    const column = MARGIN + LABEL_WIDTH;
    this.top += Math.max(this.write(label, MARGIN, column), this.write(value, column, RIGHT));
  }

  row(label: Words, amount: Words): void {
    this.write(amount, MARGIN, RIGHT, 'right');
    this.top += this.write(label, MARGIN, RIGHT - AMOUNT_WIDTH);
  }

  rule(color: string, thickness: number): void {
    this.page.fillStyle = color;
    this.page.fillRect(MARGIN, this.top, RIGHT - MARGIN, thickness);
  }

  /** A page only ever breaks at a gap. */
  gap(points: number): void {
    this.top += points;
    if (this.top + TALLEST_ROW < A4.height - MARGIN) return;
    this.pdf.endPage();
    this.page = this.pdf.beginPage(A4.width, A4.height);
    this.top = MARGIN;
  }

  finish(): Buffer {
    this.pdf.endPage();
    return this.pdf.close();
  }

  /** Gives the height that the words took. */
  private write(words: Words, left: number, right: number, align: 'left' | 'right' = 'left') {
    const { page, top } = this;
    const { text, size, weight, color } = words;
    page.font = fontFor(text, size, weight);
    page.fillStyle = color;
    page.textAlign = align;

    const x = align === 'left' ? left : right;
    const lineHeight = size * LINE_SPACING;
    const lines = wrapText(text, right - left, (piece) => page.measureText(piece).width);
    for (const [index, line] of lines.entries()) {
      page.fillText(inOwnDirection(line), x, top + size + index * lineHeight);
    }
    return lines.length * lineHeight;
  }
}
