import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { splitByFont, type Weight } from './typefaces.ts';

export interface Words {
  text: string;
  size: number;
  weight: Weight;
  color: string;
}

// In points.
const MARGIN = 56;
const LABEL_WIDTH = 80;
const AMOUNT_WIDTH = 130;
const TALLEST_ROW = 72;

/** An A4 document that is filled from the top, and takes a new page when one is full. */
export class Paper {
  private readonly pdf: PDFKit.PDFDocument;
  private readonly right: number;
  private top = MARGIN;

  constructor(title: string) {
    this.pdf = new PDFDocument({
      size: 'A4',
      margin: MARGIN,
      lang: 'en-GB',
      info: { Title: title },
    });
    this.right = this.pdf.page.width - MARGIN;
  }

  paragraph(words: Words): void {
    this.top += this.write(words, MARGIN, this.right);
  }

  fact(label: Words, value: Words): void {
    const column = MARGIN + LABEL_WIDTH;
    this.top += Math.max(this.write(label, MARGIN, column), this.write(value, column, this.right));
  }

  /** The amount ends at the right margin. */
  row(label: Words, amount: Words): void {
    this.write(amount, this.right - this.widthOf(amount), this.pdf.page.width);
    this.top += this.write(label, MARGIN, this.right - AMOUNT_WIDTH);
  }

  rule(color: string, thickness: number): void {
    const { pdf, top } = this;
    pdf.moveTo(MARGIN, top).lineTo(this.right, top).lineWidth(thickness).stroke(color);
  }

  /** A page only ever breaks at a gap. */
  gap(points: number): void {
    this.top += points;
    if (this.top + TALLEST_ROW < this.pdf.page.maxY()) return;
    this.pdf.addPage();
    this.top = MARGIN;
  }

  finish(): Promise<Buffer> {
    this.pdf.end();
    return buffer(this.pdf);
  }

  private widthOf({ text, size, weight }: Words): number {
    return splitByFont(text, weight).reduce(
      (width, run) => width + this.pdf.font(run.file, size).widthOfString(run.text),
      0,
    );
  }

  /** Gives the height that the words took. Runs sit on their baseline, so that fonts line up. */
  private write({ text, size, weight, color }: Words, left: number, right: number): number {
    const baseline = this.top + size;
    const runs = splitByFont(text, weight);
    Object.assign(this.pdf.fillColor(color), { x: left, y: baseline });
    for (const run of runs) {
      const continued = run !== runs.at(-1);
      const layout = { width: right - left, baseline: 'alphabetic', continued } as const;
      this.pdf.font(run.file, size).text(run.text, layout);
    }
    return this.pdf.y - baseline;
  }
}
