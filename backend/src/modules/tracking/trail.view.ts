import { encodePolyline, type Ping, type Stop, type Trail } from '@homebell/domain';
import { FixFilter, isJump } from './eta/fix-filter.ts';

/** With hindsight, a first fix that the others outvoted can be left out too. */
function believableFixes(pings: Ping[]): Ping[] {
  const filter = new FixFilter();
  const fixes = pings.filter((ping) => filter.accept(ping, new Date(ping.at)));
  const [first, second] = fixes;
  return first && second && isJump(second, first) ? fixes.slice(1) : fixes;
}

const lineThrough = (fixes: Ping[]) => (fixes.length < 2 ? null : encodePolyline(fixes));

export function presentTrail(pings: Ping[], [pickup]: Stop[]): Trail {
  const fixes = believableFixes(pings);
  const pickedUpAt = pickup?.doneAt;
  if (!pickedUpAt) return { toPickup: lineThrough(fixes), withChild: null };
  return {
    toPickup: lineThrough(fixes.filter(({ at }) => at <= pickedUpAt)),
    withChild: lineThrough(fixes.filter(({ at }) => at >= pickedUpAt)),
  };
}
