import { useChildren, usePlaces } from '@homebell/client';
import { ageInYears, type Child, MAX_CHILDREN } from '@homebell/domain';
import { Avatar, Button, ListRow, RowGroup, Screen, StateMessage } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { QueryView, type ScreenProps, useAppNavigation, useToday } from '../../common/index.ts';

export function ChildrenScreen({ route }: ScreenProps<'Children'>) {
  const { t } = useTranslation();
  const query = useChildren();
  const footer = query.data && (
    <NextSteps count={query.data.length} isWelcome={!!route.params?.welcome} />
  );

  return (
    <Screen footer={footer} onRefresh={query.refetch}>
      <QueryView
        query={query}
        empty={
          <StateMessage
            icon="human-male-child"
            title={t('children.empty.title')}
            message={t('children.empty.message')}
          />
        }
      >
        {(family) => (
          <RowGroup>
            {family.map((child) => (
              <ChildRow key={child.id} child={child} />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </Screen>
  );
}

function ChildRow({ child }: { child: Child }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const age = t('children.age', { count: ageInYears(child.birthDate, useToday()) });
  const school = usePlaces().data?.find(({ id }) => id === child.schoolPlaceId);
  return (
    <ListRow
      brief
      leading={<Avatar {...child} size={48} />}
      title={child.name}
      subtitle={school ? `${age}\n${school.label}` : age}
      onPress={() => navigation.navigate('ChildForm', { childId: child.id })}
    />
  );
}

/** A new parent who has added a child is led on to the school run. */
function NextSteps({ count, isWelcome }: { count: number; isWelcome: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const leadsOn = isWelcome && count > 0;
  return (
    <>
      <Button
        kind={leadsOn ? 'tinted' : 'filled'}
        icon="plus"
        label={t(count > 0 ? 'children.addAnother' : 'children.add')}
        disabledReason={count < MAX_CHILDREN ? null : t('children.full', { count: MAX_CHILDREN })}
        onPress={() => navigation.navigate('ChildForm')}
      />
      {leadsOn && (
        <Button
          label={t('children.setUpRides')}
          onPress={() => navigation.replace('PackageSetup')}
        />
      )}
    </>
  );
}
