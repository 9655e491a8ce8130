import { firstName } from '@homebell/domain';
import { Banner, Button, haptics } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { ChildPicker, DraftNote, PlacePicker, useAppNavigation } from '../../common/index.ts';
import { describeWeekdays } from '../../common/time/day-words.ts';
import { type Household, isPaid, type SetupValues } from './setup-values.ts';
import { StepScreen } from './step-screen.tsx';
import type { Setup } from './use-setup.ts';

interface WhoStepProps {
  setup: Setup;
  household: Household;
  onDone: () => void;
}

export function WhoStep({ setup: { form, change }, household, onDone }: WhoStepProps) {
  const { t } = useTranslation();

  function chooseChild(childId: string) {
    const child = household.family.find(({ id }) => id === childId);
    change({ childId, schoolPlaceId: child?.schoolPlaceId ?? form.values.schoolPlaceId });
  }

  function goOn() {
    if (form.check('childId', 'homePlaceId', 'schoolPlaceId')) onDone();
    else haptics.warn();
  }

  return (
    <StepScreen step="who" footer={<Button label={t('common.continue')} onPress={goOn} />}>
      <DraftNote form={form} />
      <ChildPicker {...form.field('childId')} onChange={chooseChild} />
      <OtherPackageNote values={form.values} household={household} />
      <PlacePicker
        {...form.field('homePlaceId')}
        label={t('packageSetup.who.home')}
        newLabel={t('packageSetup.who.home')}
        icon="home-outline"
        onChange={(homePlaceId) => change({ homePlaceId })}
      />
      <PlacePicker
        {...form.field('schoolPlaceId')}
        label={t('packageSetup.who.school')}
        icon="school-outline"
        onChange={(schoolPlaceId) => change({ schoolPlaceId })}
      />
    </StepScreen>
  );
}

/** Says that this child has a package already, or that the form was filled in from a sibling's. */
function OtherPackageNote({ values, household }: { values: SetupValues; household: Household }) {
  const { t } = useTranslation('translation', { keyPrefix: 'packageSetup.who' });
  const navigation = useAppNavigation();
  const own = household.packages.filter(isPaid).find(({ childId }) => childId === values.childId);
  const holder = household.family.find(
    ({ id }) => id === (own?.childId ?? values.copiedFromChildId),
  );
  const isOwnUnpaidOrder = !own && values.copiedFromChildId === values.childId;
  if (!holder || isOwnUnpaidOrder) return null;

  const child = firstName(holder.name);
  if (!own) return <Banner tone="action" icon="content-copy" message={t('copied', { child })} />;
  const open = () => navigation.navigate('Package', { packageId: own.id });
  return (
    <Banner
      tone="neutral"
      message={t('hasPackage', { child, days: describeWeekdays(own.weekdays) })}
      action={{ label: t('openPackage'), onPress: open }}
    />
  );
}
