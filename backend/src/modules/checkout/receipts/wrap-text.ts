const characters = new Intl.Segmenter('en', { granularity: 'grapheme' });

const charactersOf = (word: string) => [...characters.segment(word)].map(({ segment }) => segment);

/** Breaks text into lines: between words, and inside a word that is wider than a line. */
export function wrapText(text: string, maxWidth: number, widthOf: (text: string) => number) {
  const words = text.split(/\s+/).map((word) => `${word} `);
  const pieces = words.flatMap((word) => (widthOf(word) > maxWidth ? charactersOf(word) : word));
  const lines: string[][] = [];
  let widthLeft = 0;
  for (const piece of pieces) {
    const width = widthOf(piece);
    if (lines.length === 0 || width > widthLeft) {
      lines.push([]);
      widthLeft = maxWidth;
    }
    lines.at(-1)?.push(piece);
    widthLeft -= width;
  }
  return lines.map((line) => line.join('').trim());
}
