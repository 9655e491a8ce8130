import fc from 'fast-check';
import { expect, it } from 'vitest';
import { printReceipt } from './print-receipt.ts';

const LINE = { label: 'Quick ride, 2.5 km', detail: '8 Mar 2027 at 06:00', amountMinor: 720 };

const print = (changes) =>
  printReceipt(
    {
      receiptNo: 'HB-0000001',
      currency: 'INR',
      facts: [],
      lines: [LINE],
      totalMinor: 720,
      lateFees: [],
      ...changes,
    },
    '+442079460000',
  );

const pagesIn = (pdf) => pdf.toString('latin1').match(/\/Type \/Page\n/g).length;

const printName = (value) => print({ facts: [{ label: 'Child', value }] });

/** A PDF embeds just the fonts that it draws with. */
const fontsIn = (pdf) => pdf.toString('latin1').match(/(?<=\/FontName \/\w+\+)\w+/g);

it.each([
  ['Σοφία', 'NotoSans'],
  ['प्रिया शर्मा', 'NotoSans'],
  ['محمد علي', 'NotoSansArabic'],
  ['Արամ', 'NotoSansArmenian'],
  ['শ্রীকান্ত', 'NotoSansBengali'],
  ['ሰላም', 'NotoSansEthiopic'],
  ['ნინო', 'NotoSansGeorgian'],
  ['કૃષ્ણા', 'NotoSansGujarati'],
  ['ਹਰਪ੍ਰੀਤ', 'NotoSansGurmukhi'],
  ['נועה', 'NotoSansHebrew'],
  ['ಶ್ರೀನಿವಾಸ', 'NotoSansKannada'],
  ['សុខស្រី', 'NotoSansKhmer'],
  ['ສົມຈິດ', 'NotoSansLao'],
  ['ശ്രീലക്ഷ്മി', 'NotoSansMalayalam'],
  ['အောင်ကျော်', 'NotoSansMyanmar'],
  ['ଶ୍ରୀକାନ୍ତ', 'NotoSansOriya'],
  ['ශ්‍රියානි', 'NotoSansSinhala'],
  ['கௌரி', 'NotoSansTamil'],
  ['శ్రీనివాస్', 'NotoSansTelugu'],
  ['ސާރާ', 'NotoSansThaana'],
  ['สมชาย', 'NotoSansThai'],
  ['བསྟན་འཛིན', 'NotoSerifTibetan'],
  ['李明', 'NotoSansSC'],
  ['さくら', 'NotoSansSC'],
  ['김민준', 'NotoSansKR'],
  ['Ari 🦄', 'NotoEmoji'],
])('%s is drawn in %s', (name, font) => {
  expect(fontsIn(printName(name))).toContain(font);
});

it.each(["Zoë O'Brien-Łukasz", 'Zoe\u0308', 'Наталья Їжак', 'Nguyễn Thị Ánh', '₹7.20'])(
  '%s needs no font but Nunito',
  (name) => {
    expect(new Set(fontsIn(printName(name)))).toEqual(new Set(['Nunito']));
  },
);

it('a name of any 80 characters fits on one page', () => {
  const names = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 80, size: 'max' }),
    fc.string({ unit: 'binary', maxLength: 80, size: 'max' }),
  );
  const examples = [['محمد علي'], ['נועה'], ['김민준'], ['สมชาย'], ['👨‍👩‍👧 ❤️'], ['W'.repeat(80)]];

  fc.assert(
    fc.property(names, (value) => {
      expect(pagesIn(printName(value))).toBe(1);
    }),
    { seed: 1, numRuns: 20, examples },
  );
});

it('a long list of fees runs on to more pages', () => {
  expect(pagesIn(print({ lateFees: Array(20).fill(LINE) }))).toBe(2);
});
