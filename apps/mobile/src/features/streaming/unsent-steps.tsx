import { Banner } from '@homebell/ui';
import { differenceInSeconds } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { useIsOnline, useNow } from '../../common/index.ts';
import { isWaiting, useStepLog } from './step-log.ts';

/** Every step waits a moment for its reply, which isn't worth a mention. */
const SLOW_SECONDS = 3;
const TICK_MS = 1000;

/** Assures the driver that the steps tapped with no signal are safe. */
export function UnsentSteps() {
  const waiting = useStepLog().log.filter(isWaiting);
  const [oldest] = waiting;
  return oldest && <WaitingSince at={oldest.step.at} count={waiting.length} />;
}

function WaitingSince({ at, count }: { at: string; count: number }) {
  const { t } = useTranslation();
  const isSlow = differenceInSeconds(useNow(TICK_MS), at) >= SLOW_SECONDS;
  if (useIsOnline() && !isSlow) return null;
  return <Banner icon="cloud-upload-outline" message={t('streaming.unsent', { count })} />;
}
