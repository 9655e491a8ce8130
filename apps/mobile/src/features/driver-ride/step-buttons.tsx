import {
  AT_STOP_METRES,
  checkStep,
  isAtStop,
  metresFromStop,
  type StepKind,
  waitForChildUntil,
} from '@homebell/domain';
import { Button, haptics, useToast } from '@homebell/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../common/index.ts';
import { takeStep } from '../streaming/streaming.ts';
import { describeDistance } from './describe-distance.ts';
import type { DrivingProps } from './driving.types.ts';
import { stepAt } from './step-at.ts';
import { AbsenceSheet, DistantDropOffSheet, DistantStopSheet, PhotoCheck } from './step-sheets.tsx';

/** The next step's button takes this one's place, and no step can be undone. */
const DOUBLE_TAP_MS = 700;

/** Judges steps as the server will, so that one which waits for a signal is sure to count. */
function useSteps({ ride, next, fix }: DrivingProps) {
  const { t } = useTranslation();
  const toast = useToast();

  function judge(kind: StepKind, reason?: string) {
    if (!fix) return { whyNot: t('driverRide.noPosition') };
    const stopOrder = kind === 'stopDone' ? next.stop.order : undefined;
    const step = { ...stepAt(fix, kind), stopOrder, reason };
    const refusal = checkStep(ride, step);
    if (refusal?.code !== 'tooFar') return { step, whyNot: refusal?.message };
    // Rounded up, so that 152 m never reads as 150.
    const distance = describeDistance(metresFromStop(fix, next.stop), Math.ceil);
    return { whyNot: t('driverRide.tooFar', { distance, metres: AT_STOP_METRES }) };
  }

  function take(kind: StepKind, reason?: string) {
    const { step, whyNot } = judge(kind, reason);
    if (whyNot) return toast(whyNot);
    if (step) takeStep(ride.id, step);
    haptics.success();
  }

  // Away from the destination the button asks for the reason that the drop-off lacks.
  return { take, whyNot: fix && next.kind === 'dropOff' ? null : judge(next.kind).whyNot };
}

/** The button for each step after Start, and the questions that some of them ask first. */
export function StepButtons(props: DrivingProps) {
  const { ride, next, fix } = props;
  const { t } = useTranslation('translation', { keyPrefix: 'driverRide' });
  const { take, whyNot } = useSteps(props);
  const [asked, setAsked] = useState<StepKind | null>(null);
  const [isPausing, setIsPausing] = useState(false);
  const hasWaited = useNow() >= waitForChildUntil(ride);
  const distance = describeDistance(fix ? metresFromStop(fix, next.stop) : 0, Math.ceil);

  function press() {
    if (next.kind === 'pickUp' || (fix && !isAtStop(fix, next.stop))) return setAsked(next.kind);
    take(next.kind);
    setIsPausing(true);
    setTimeout(() => setIsPausing(false), DOUBLE_TAP_MS);
  }

  const sheetFor = (kind: StepKind) => ({
    visible: asked === kind,
    onClose: () => setAsked(null),
    onConfirm: (reason?: string) => {
      // A sheet can still be tapped as it slides away.
      if (asked === kind) take(kind, reason);
      setAsked(null);
    },
  });

  return (
    <>
      {next.kind === 'pickUp' && hasWaited && !whyNot && (
        <Button
          kind="tinted"
          tone="attention"
          label={t('steps.childAbsent')}
          onPress={() => setAsked('childAbsent')}
        />
      )}
      <Button
        large
        label={t(`steps.${next.kind}`)}
        disabled={isPausing}
        disabledReason={whyNot}
        onPress={press}
      />
      <PhotoCheck {...sheetFor('pickUp')} ride={ride} />
      <AbsenceSheet {...sheetFor('childAbsent')} ride={ride} />
      <DistantStopSheet {...sheetFor('stopDone')} distance={distance} />
      <DistantDropOffSheet {...sheetFor('dropOff')} distance={distance} />
    </>
  );
}
