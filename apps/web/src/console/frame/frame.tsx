import { useAccountConnection, useFreshQueries, useQueueCounts } from '@homebell/client';
import { useDocumentTitle } from '@mantine/hooks';
import { mdiAlarmLight, mdiVolumeOff, mdiWifiOff } from '@mdi/js';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Icon } from '../../common/parts.tsx';
import classes from './frame.module.css';
import { Sidebar } from './sidebar.tsx';
import { useSiren } from './use-siren.ts';

/** What surrounds every page: the way to each queue, and whatever can't wait. */
export function Frame({ agentName, children }: { agentName: string; children: ReactNode }) {
  useFreshQueries();
  const counts = useQueueCounts().data;
  return (
    <div className={classes.frame}>
      <Sidebar agentName={agentName} counts={counts} />
      <Alarms openSos={counts?.sos.open ?? 0} />
      <main className={classes.page}>{children}</main>
    </div>
  );
}

function Alarms({ openSos }: { openSos: number }) {
  const connection = useAccountConnection();
  const { isMuted } = useSiren(openSos > 0);
  useDocumentTitle(`${openSos > 0 ? `(${openSos}) SOS · ` : ''}Homebell support`);

  return (
    <div role="alert" className={classes.alarms}>
      {openSos > 0 && (
        <Link to="/sos" data-tone="danger" className={classes.alarm}>
          <Icon path={mdiAlarmLight} />
          {openSos === 1 ? 'An SOS needs an answer' : `${openSos} SOS calls need an answer`}
          <u>Open</u>
        </Link>
      )}
      {connection === 'reconnecting' && (
        <div data-tone="attention" className={classes.alarm}>
          <Icon path={mdiWifiOff} />
          Reconnecting… The queues may be out of date.
        </div>
      )}
      {isMuted && (
        <button data-tone="attention" className={classes.alarm}>
          <Icon path={mdiVolumeOff} />
          Your browser keeps the SOS sound off until you click.
          <u>Turn it on</u>
        </button>
      )}
    </div>
  );
}
