import { Button, Title } from '@mantine/core';
import { mdiArrowLeft } from '@mdi/js';
import type { ReactNode } from 'react';
import { Link, useLocation, useParams } from 'react-router';
import { Icon, StateMessage, type StateMessageProps } from '../../common/parts.tsx';
import classes from './queue.module.css';
import { useQueuePath } from './use-queue-path.ts';

interface QueuePageProps {
  title: string;
  /** Shown in place of the detail while nothing is chosen. */
  about: Omit<StateMessageProps, 'tone'>;
  detail: (id: string) => ReactNode;
  /** The counts, any search, and the list. */
  children: ReactNode;
}

/** A queue, with the detail of the item that the address names beside it. */
export function QueuePage({ title, about, detail, children }: QueuePageProps) {
  const { id } = useParams();
  const pathname = useQueuePath();
  const { search } = useLocation();
  return (
    <div data-has-detail={!!id} className={classes.page}>
      <section aria-label="Queue" className={classes.queue}>
        <Title>{title}</Title>
        {children}
      </section>
      <section key={id} aria-label="Detail" tabIndex={0} className={classes.detail}>
        <Button
          component={Link}
          to={{ pathname, search }}
          variant="subtle"
          leftSection={<Icon path={mdiArrowLeft} />}
          className={classes.back}
        >
          Back to {title}
        </Button>
        {id ? detail(id) : <StateMessage tone="neutral" {...about} />}
      </section>
    </div>
  );
}
