import { useChildren, usePackages, usePlaces } from '@homebell/client';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { both, QueryScreen, type ScreenProps, useAppNavigation } from '../../common/index.ts';
import { ReviewStep } from './review-step.tsx';
import type { Household } from './setup-values.ts';
import type { Step } from './step-screen.tsx';
import { useQuotedPackage } from './use-quoted-package.ts';
import { type Chosen, type Setup, useSetup } from './use-setup.ts';
import { WhenStep } from './when-step.tsx';
import { WhoStep } from './who-step.tsx';

export function PackageSetupScreen({ route }: ScreenProps<'PackageSetup'>) {
  return (
    <QueryScreen query={both(both(useChildren(), usePlaces()), usePackages())}>
      {([[family, places], packages]) => (
        <Steps household={{ family, places, packages }} childId={route.params?.childId} />
      )}
    </QueryScreen>
  );
}

function Steps({ household, childId }: { household: Household; childId?: string }) {
  const navigation = useAppNavigation();
  const setup = useSetup(household, childId);
  const [step, goTo] = useState<Step>('who');

  usePreventRemove(step !== 'who', ({ data: { action } }) => {
    const isBack = action.type === 'GO_BACK' || action.type === 'POP';
    if (isBack) goTo(step === 'review' ? 'when' : 'who');
    else navigation.dispatch(action);
  });

  if (step === 'who' || !setup.chosen) {
    return <WhoStep setup={setup} household={household} onDone={() => goTo('when')} />;
  }
  return <QuotedSteps setup={setup} chosen={setup.chosen} step={step} goTo={goTo} />;
}

interface QuotedStepsProps {
  setup: Setup;
  chosen: Chosen;
  step: Step;
  goTo: (step: Step) => void;
}

/** The last two steps share one quote, so the price follows each change and Review opens at once. */
function QuotedSteps({ setup, chosen, step, goTo }: QuotedStepsProps) {
  const quoted = useQuotedPackage(setup.form.values, chosen);
  const input = quoted.refusal ? null : quoted.input;
  const isOrderable = input !== null;

  // A refusal can also come during Review, and is mended on the step before.
  useEffect(() => {
    if (!isOrderable) goTo('when');
  }, [isOrderable, goTo]);

  if (step === 'when' || !input) {
    return <WhenStep setup={setup} quoted={quoted} onDone={() => goTo('review')} />;
  }
  return <ReviewStep order={setup.order} chosen={chosen} input={input} quote={quoted.quote} />;
}
