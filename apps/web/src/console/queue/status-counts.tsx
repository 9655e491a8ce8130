import { Link, useSearchParams } from 'react-router';
import { Icon, type Look } from '../../common/parts.tsx';
import classes from './queue.module.css';
import { useQueuePath } from './use-queue-path.ts';

/** A queue's statuses, gravest first. */
export type StatusLooks<Status extends string> = Record<Status, Look & { label: string }>;

type Counts<Status extends string> = Partial<Record<Status, number>>;

/** The status that the address names, or else the gravest that has work in it. */
export function useChosenStatus<Status extends string>(
  statuses: readonly [Status, ...Status[]],
  counts: Counts<Status> | undefined,
): Status {
  const [params] = useSearchParams();
  const named = statuses.find((status) => status === params.get('status'));
  return named ?? statuses.find((status) => counts?.[status]) ?? statuses[0];
}

interface StatusCountsProps<Status extends string> {
  looks: StatusLooks<Status>;
  /** Finished work isn't counted, and shows its icon. */
  counts: Counts<Status> | undefined;
  chosen: Status | undefined;
}

export function StatusCounts<Status extends string>({
  looks,
  counts,
  chosen,
}: StatusCountsProps<Status>) {
  const pathname = useQueuePath();
  return (
    <nav aria-label="Statuses" className={classes.counts}>
      {(Object.keys(looks) as Status[]).map((status) => {
        const { label, icon, tone } = looks[status];
        const count = counts?.[status];
        return (
          <Link
            key={status}
            to={{ pathname, search: `status=${status}` }}
            aria-current={status === chosen}
            data-tone={count ? tone : 'neutral'}
            className={classes.count}
          >
            {count === undefined ? <Icon path={icon} size={24} /> : <b>{count}</b>} {label}
          </Link>
        );
      })}
    </nav>
  );
}
