import { type IncomingMessage, request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import type { Sample } from './sample.ts';

/** A request as it travels. */
export interface EncodedRequest {
  method: string;
  path: string;
  headers: Record<string, string>;
  body?: Buffer;
}

const asText = (value: unknown) => (typeof value === 'string' ? value : JSON.stringify(value));

/** A list repeats its name, and `undefined` is left out. */
function pairsIn(fields: Record<string, unknown>) {
  return Object.entries(fields)
    .flatMap(([name, values]) => [values].flat().map((value: unknown) => ({ name, value })))
    .filter(({ value }) => value !== undefined);
}

function encodePath(pattern: string, { params = [], query = {} }: Sample): string {
  const unused = [...params];
  const path = pattern.replace(/:\w+/g, () => encodeURIComponent(asText(unused.shift())));
  const search = new URLSearchParams();
  for (const { name, value } of pairsIn(query)) search.append(name, asText(value));
  return search.size > 0 ? `${path}?${search.toString()}` : path;
}

function contentOf({ body, form }: Sample): Response | undefined {
  if (!form) return body === undefined ? undefined : Response.json(body);
  const parts = new FormData();
  for (const { name, value } of pairsIn(form)) {
    parts.append(name, Buffer.isBuffer(value) ? new Blob([Buffer.from(value)]) : asText(value));
  }
  return new Response(parts);
}

export async function encode(route: string, sample: Sample): Promise<EncodedRequest> {
  const [method = '', pattern = ''] = route.split(' ');
  const content = contentOf(sample);
  return {
    method,
    path: encodePath(pattern, sample),
    headers: {
      ...(sample.as && { authorization: `Bearer ${sample.as.token}` }),
      ...(content && Object.fromEntries(content.headers)),
    },
    body: content && Buffer.from(await content.arrayBuffer()),
  };
}

/** It costs less than `fetch`, which counts in a benchmark and over thousands of tests. */
export async function send(serverUrl: string, { body, ...options }: EncodedRequest) {
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    request(serverUrl, options, resolve).on('error', reject).end(body);
  });
  return { status: response.statusCode ?? 0, body: await buffer(response) };
}
