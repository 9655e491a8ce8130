/** PostgreSQL takes under 8,000 bytes. The rest is left for the event's name. */
const MAX_PAYLOAD_BYTES = 7900;

/** Puts events of one name, in order, into as few NOTIFY messages as will hold them. */
export function packEvents(name: string, payloads: unknown[]): string[] {
  const messages: string[][] = [];
  let bytesLeft = 0;
  for (const payload of payloads) {
    const json = JSON.stringify(payload);
    const bytes = Buffer.byteLength(json) + ','.length;
    if (bytes > bytesLeft) {
      messages.push([JSON.stringify(name)]);
      bytesLeft = MAX_PAYLOAD_BYTES;
    }
    messages.at(-1)?.push(json);
    bytesLeft -= bytes;
  }
  return messages.map((parts) => `[${parts.join(',')}]`);
}

export const unpackEvents = (message: string) =>
  JSON.parse(message) as [name: string, ...payloads: unknown[]];
