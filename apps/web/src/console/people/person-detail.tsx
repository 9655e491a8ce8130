import { usePerson, useRidesOfPerson } from '@homebell/client';
import { addLocalDays, type RideFilter } from '@homebell/domain';
import { Stack, Text } from '@mantine/core';
import { Avatar } from '../../common/parts.tsx';
import { RoleAndPhone } from '../parts/contacts.tsx';
import { Card, Columns, DetailHeader } from '../parts/detail.tsx';
import { PaymentsLink } from '../parts/person-links.tsx';
import { MoreButton, QueryView } from '../parts/query-view.tsx';
import { useFormat } from '../parts/use-format.ts';
import { RideLinks } from '../rides/ride-links.tsx';

const RIDES_PER_PAGE = 12;

export function PersonDetail({ id }: { id: string }) {
  const { today } = useFormat();
  return (
    <QueryView query={usePerson(id)}>
      {(person) => (
        <>
          <DetailHeader
            leading={<Avatar name={person.name} size={48} />}
            title={person.name}
            subtitle={<RoleAndPhone contact={person} />}
          >
            <PaymentsLink person={person} />
          </DetailHeader>
          <RidesCard
            title="Now and later today"
            personId={id}
            span={{ phase: 'open', to: today }}
          />
          <Columns>
            <RidesCard title="Past" personId={id} span={{ phase: 'ended', to: today }} />
            <RidesCard
              title="From tomorrow"
              personId={id}
              span={{ from: addLocalDays(today, 1) }}
            />
          </Columns>
        </>
      )}
    </QueryView>
  );
}

interface RidesCardProps {
  title: string;
  personId: string;
  span: RideFilter;
}

function RidesCard({ title, personId, span }: RidesCardProps) {
  const query = useRidesOfPerson(personId, { ...span, limit: RIDES_PER_PAGE });
  return (
    <Card title={title}>
      <QueryView query={query}>
        {(rides) => (
          <Stack>
            {rides.length > 0 ? <RideLinks rides={rides} /> : <Text c="dimmed">No rides.</Text>}
            <MoreButton query={query} label="Show more" />
          </Stack>
        )}
      </QueryView>
    </Card>
  );
}
