import { setImmediate as endOfTurn } from 'node:timers/promises';

/**
 * Makes the look-ups of one turn of the event loop share a query. Nothing is cached. The busier the
 * server, the more look-ups a turn holds, and the less each costs.
 */
export function shareLookups<Row>(findAll: (keys: string[]) => Promise<Map<string, Row>>) {
  let keys: string[] = [];
  let found: Promise<Map<string, Row>> | null = null;

  function findGathered() {
    const gathered = keys;
    keys = [];
    found = null;
    return findAll(gathered);
  }

  return async (key: string): Promise<Row | null> => {
    keys.push(key);
    found ??= endOfTurn().then(findGathered);
    return (await found).get(key) ?? null;
  };
}
