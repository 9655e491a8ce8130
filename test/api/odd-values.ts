import fc from 'fast-check';

export const SEED = 20270308;

const nested = (levels) => JSON.parse('['.repeat(levels) + ']'.repeat(levels));

const ODD_NUMBERS = [
  ...[0, -1, 0.5, 1e-60, Number.MIN_VALUE, 90, -90, 180, -180, 360],
  ...[2 ** 31 - 1, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e21, Number.MAX_VALUE, -Number.MAX_VALUE],
];

const ODD_TIMES = [
  ...['0000-01-01', '1900-01-01', '1969-12-31', '2027-02-29', '2027-13-01', '2099-12-31'],
  ...['9999-12-31', '+275760-09-13', '2027-W10-1', '00:00', '23:59', '24:00', '7:5', '07:30:60'],
  ...['0000-01-01T00:00:00Z', '2000-01-01T00:00:00+23:59', '2099-12-31T24:00:00-23:59'],
  ...['2027-03-08T23:59:60Z', '2027-03-08T06:00:00,5Z', '2027-03-08T06Z', '-000001-01-01T00:00Z'],
];

const ODD_TEXTS = [
  ...['', ' ', '\0', '\ud800', '\udfff', '\ufffe', '\u202e', '\u0301', '\r\n', '😀', 'ﷺ', 'İ', '٣'],
  ...["'", '"', '\\', '%', '_', '$1', ':id', ':*', '&|!(', '../', '\\u0000', '__proto__', 'NaN'],
];

const ODD_SHAPES = [
  ...[undefined, null, true, false, [], {}, [null], [[]], [{}], { length: 1 }, nested(500)],
  ...['__proto__', 'constructor', 'toString', 'valueOf', 'toJSON', 'then'].flatMap((key) =>
    ['null', '{"prototype":{"role":"agent"}}'].map((json) => JSON.parse(`{"${key}":${json}}`)),
  ),
];

/** The limits on text, and one length past them all that still fits in a frame. */
const TEXT_LENGTHS = [16, 40, 80, 120, 240, 300, 512, 1000, 2500];

const oddText = fc.constantFrom(...ODD_TEXTS);
const oddTime = fc.constantFrom(...ODD_TIMES);
const oddNumber = fc.oneof(fc.constantFrom(...ODD_NUMBERS), fc.double({ min: -200, max: 200 }));

const longText = fc
  .tuple(oddText, fc.constantFrom(...TEXT_LENGTHS))
  .map(([text, length]) => text.repeat(length / Math.max([...text].length, 1)));

const oddCursor = fc
  .tuple(fc.constantFrom('0', '-1', '1e3', '9'.repeat(13), '9'.repeat(16)), fc.uuid())
  .map((parts) => parts.join('_'));

const anything = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...ODD_SHAPES) },
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
  oddNumber,
  oddText,
  longText,
  oddTime,
);

/** The bytes cut short, or with a few of them overwritten. */
export const damagedBytes = (bytes) =>
  fc
    .tuple(fc.noBias(fc.nat(bytes.length)), fc.option(fc.uint8Array({ minLength: 1 }), { freq: 2 }))
    .map(([at, patch]) => {
      const head = bytes.subarray(0, at);
      return patch ? Buffer.concat([head, patch, bytes.subarray(at + patch.length)]) : head;
    });

/** Values of the right kind get past more checks than others do. */
function nearMissesOf(valid) {
  if (valid === undefined) return fc.oneof(oddCursor, oddTime, longText);
  if (typeof valid === 'number') return oddNumber;
  if (Buffer.isBuffer(valid)) return damagedBytes(valid);
  if (Array.isArray(valid))
    return fc.constantFrom(1, 2, 5, 100).map((n) => Array(n).fill(valid[0]));
  if (typeof valid !== 'string')
    return fc.constantFrom(...ODD_SHAPES).map((odd) => ({ ...valid, ...odd }));
  if (/^\d\d(\d\d-|:)/.test(valid)) return oddTime;
  return fc.oneof(
    longText,
    oddText.map((text) => valid.toUpperCase() + text),
  );
}

export const oddValueFor = (valid) =>
  fc.oneof(
    { weight: 5, arbitrary: nearMissesOf(valid) },
    { weight: 5, arbitrary: anything },
    fc.constantFrom([valid], [valid, valid]),
  );
