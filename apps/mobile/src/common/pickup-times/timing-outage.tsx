import { RequestError, useRideTimings } from '@homebell/client';
import type { TimingRequest } from '@homebell/domain';
import { Problem } from '../queries/problem.tsx';

/** One banner for all of a card's times that went unanswered. A refused time shows its own. */
export function TimingOutage({ requests }: { requests: TimingRequest[] }) {
  const timings = useRideTimings(requests.filter(({ placeIds }) => placeIds.length > 0));
  const failed = timings.filter(({ error }) => error && !RequestError.isRefusal(error));
  function retry() {
    for (const { refetch } of failed) void refetch();
  }
  return <Problem error={failed[0]?.error} onRetry={retry} />;
}
