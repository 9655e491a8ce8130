import { useChildren } from '@homebell/client';
import { addLocalDays, type Child, firstName, MAX_DAYS_OFF_IN_A_ROW } from '@homebell/domain';
import { Avatar, Button, Chip, Field, Row, Screen, StateMessage, Text } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import {
  type Binding,
  DateField,
  QueryScreen,
  type ScreenProps,
  SubmitButton,
  useAppNavigation,
  useToday,
} from '../../common/index.ts';
import { DaysOffPreview } from './days-off-preview.tsx';
import { PlannedDaysOff } from './planned-days-off.tsx';
import { type DaysOffSubject, useDaysOffForm } from './use-days-off-form.ts';

export function DaysOffScreen({ route }: ScreenProps<'DaysOff'>) {
  return (
    <QueryScreen query={useChildren()}>
      {(family) =>
        family.length === 0 ? <NoChildren /> : <DaysOffForm family={family} {...route.params} />
      }
    </QueryScreen>
  );
}

function DaysOffForm(props: DaysOffSubject) {
  const { family } = props;
  const { t } = useTranslation('translation', { keyPrefix: 'daysOff' });
  const today = useToday();
  const { form, setFirstDay, setLastDay, preview } = useDaysOffForm(props);
  const firstDay = form.values.fromDate ?? today;

  return (
    <Screen footer={<SubmitButton form={form} label={t('add')} />}>
      <Text variant="caption" ink="quiet">
        {t('intro')}
      </Text>
      {family.length > 1 && <WhoIsOff family={family} {...form.field('childIds')} />}
      <DateField
        {...form.field('fromDate')}
        label={t('first')}
        min={today}
        onChange={setFirstDay}
      />
      <DateField
        {...form.field('toDate')}
        label={t('last')}
        min={firstDay}
        max={addLocalDays(firstDay, MAX_DAYS_OFF_IN_A_ROW - 1)}
        onChange={setLastDay}
      />
      <PlannedDaysOff family={family} />
      {preview && <DaysOffPreview family={family} {...preview} />}
    </Screen>
  );
}

function WhoIsOff({ family, value, onChange, error }: Binding<string[]> & { family: Child[] }) {
  const { t } = useTranslation('translation', { keyPrefix: 'daysOff' });
  const everyone = family.map(({ id }) => id);
  const isEveryone = everyone.every((id) => value.includes(id));

  function toggle(childId: string) {
    if (isEveryone) onChange([childId]);
    else if (value.includes(childId)) onChange(value.filter((id) => id !== childId));
    else onChange([...value, childId]);
  }

  return (
    <Field label={t('who')} error={error}>
      <Row wrap gap="sm" style={{ rowGap: 0 }}>
        <Chip
          role="checkbox"
          label={t('everyone')}
          selected={isEveryone}
          onPress={() => onChange(isEveryone ? [] : everyone)}
        />
        {family.map((child) => (
          <Chip
            key={child.id}
            role="checkbox"
            label={firstName(child.name)}
            leading={<Avatar {...child} size={28} />}
            selected={!isEveryone && value.includes(child.id)}
            onPress={() => toggle(child.id)}
          />
        ))}
      </Row>
    </Field>
  );
}

function NoChildren() {
  const { t } = useTranslation('translation', { keyPrefix: 'daysOff.noChildren' });
  const navigation = useAppNavigation();
  return (
    <Screen>
      <StateMessage icon="beach" title={t('title')} message={t('message')}>
        <Button label={t('add')} onPress={() => navigation.replace('ChildForm')} />
      </StateMessage>
    </Screen>
  );
}
