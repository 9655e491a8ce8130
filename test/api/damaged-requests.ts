import fc from 'fast-check';
import { damagedBytes } from './odd-values.ts';

const BAD_ESCAPES = ['%', '%zz', '%00', '%E0%A4%A', '%ED%A0%80', '%C0%AF', '%2F..%2F'];

const ODD_QUERIES = ['limit[a]=1', '__proto__=1', 'constructor=1', 'toString=1', '=', '&&'];

const ODD_HEADERS = [
  { authorization: 'Bearer \xff' },
  { 'accept-encoding': ';q=' },
  { range: 'bytes=99999999999-' },
  { range: 'bytes=5-1,-' },
  { 'if-match': '"other"' },
];

const ODD_CONTENT_HEADERS = [
  { 'content-type': ';' },
  { 'content-type': 'text/plain' },
  { 'content-type': 'application/json' },
  { 'content-type': 'application/json; charset=utf-7' },
  { 'content-type': 'application/json; charset=latin1' },
  { 'content-type': 'application/x-www-form-urlencoded' },
  { 'content-type': 'multipart/form-data' },
  { 'content-type': 'multipart/form-data; boundary=other' },
  { 'content-type': 'multipart/mixed; boundary=other' },
  { 'content-encoding': 'gzip' },
  { 'content-encoding': 'unknown' },
];

/** Each takes a body's text. They write what no encoder would. */
const REWRITES = [
  () => '',
  () => '['.repeat(40_000) + ']'.repeat(40_000),
  (text) => text.padEnd(200_000),
  (text) => text.replace(/":-?[\d.]+/g, '":1e999'),
  (text) => text.replace(/ name="\w+"/, ''),
  (text) => text.replace(/ name="\w+"/, ' name="__proto__"'),
  (text) => text.replace(/ name="(\w+)"/, ' name="$1[99999999]"'),
  (text) => text.replace(/filename="\w+"/, "filename*=unknown''%"),
  (text) => text.replace('Content-Disposition:', ' Content Disposition'),
];

function damagedContent({ headers, body }) {
  const rewritten = REWRITES.map((rewrite) =>
    Buffer.from(rewrite(body.toString('latin1')), 'latin1'),
  );
  return [
    fc.constantFrom(...ODD_CONTENT_HEADERS).map((odd) => ({ headers: { ...headers, ...odd } })),
    fc.record({ body: fc.constantFrom(...rewritten.filter((bytes) => !bytes.equals(body))) }),
    fc.record({ body: damagedBytes(body) }),
  ];
}

/** An encoded request with one thing wrong in its address, its headers or its bytes. */
export function damagedRequest(request) {
  const [path, query = ''] = request.path.split('?');
  const addresses = [
    ...BAD_ESCAPES.flatMap((escape) => [`${path}${escape}?${query}`, `${path}?${query}${escape}`]),
    ...ODD_QUERIES.map((odd) => `${path}?${query}&${odd}`),
  ];
  const damage = fc.oneof(
    fc.record({ path: fc.constantFrom(...addresses) }),
    fc.constantFrom(...ODD_HEADERS).map((odd) => ({ headers: { ...request.headers, ...odd } })),
    ...(request.body ? damagedContent(request) : []),
  );
  return damage.map((changes) => ({ ...request, ...changes }));
}
