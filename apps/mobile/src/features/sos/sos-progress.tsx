import { useOwnSos } from '@homebell/client';
import type { SosStatus } from '@homebell/domain';
import { type IconName, StateMessage, type Tone, useAnnouncement } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../common/index.ts';
import { useSosOutbox } from './sos-outbox.ts';

type Stage = 'sending' | 'stored' | SosStatus;

const LOOKS: Record<Stage, { icon: IconName; tone: Tone }> = {
  sending: { icon: 'alarm-light-outline', tone: 'danger' },
  stored: { icon: 'cloud-off-outline', tone: 'attention' },
  open: { icon: 'alarm-light', tone: 'danger' },
  acknowledged: { icon: 'headset', tone: 'live' },
  resolved: { icon: 'check-circle-outline', tone: 'done' },
};

function useStage(sosId: string): Stage {
  const isOnline = useIsOnline();
  const isUnsent = useSosOutbox(({ unsent }) => unsent.some(({ id }) => id === sosId));
  const { data: sos } = useOwnSos(isUnsent ? null : sosId);
  if (!isUnsent) return sos?.status ?? 'open';
  return isOnline ? 'sending' : 'stored';
}

/** How far an SOS has got, from this phone to an agent. */
export function SosProgress({ sosId }: { sosId: string }) {
  const { t } = useTranslation();
  const stage = useStage(sosId);
  const title = t(`sos.progress.${stage}.title`);
  useAnnouncement(title);
  return (
    <StateMessage {...LOOKS[stage]} title={title} message={t(`sos.progress.${stage}.message`)} />
  );
}
