import { usePeopleSearch } from '@homebell/client';
import { Badge } from '@mantine/core';
import { mdiAccountSearchOutline } from '@mdi/js';
import { Avatar } from '../../common/parts.tsx';
import { describePhone, ROLE_NAMES } from '../parts/contacts.tsx';
import { QueueList, QueueRow } from '../queue/queue-list.tsx';
import { QueuePage } from '../queue/queue-page.tsx';
import { QueueSearch, useSearchText } from '../queue/queue-search.tsx';
import { PersonDetail } from './person-detail.tsx';

const ABOUT = {
  icon: mdiAccountSearchOutline,
  title: 'Who is calling?',
  message: "A parent's or a driver's rides show here: today's, past and coming.",
};

export function PeoplePage() {
  const q = useSearchText();
  const people = usePeopleSearch(q);
  const empty = q ? 'No parent or driver matches that.' : 'Find someone to see their rides.';

  return (
    <QueuePage title="People" about={ABOUT} detail={(id) => <PersonDetail id={id} />}>
      <QueueSearch label="Name or phone" />
      <QueueList query={people} empty={empty}>
        {({ name, role, phone }) => (
          <QueueRow
            leading={<Avatar name={name} />}
            title={name}
            subtitle={describePhone(phone)}
            badge={<Badge color="neutral">{ROLE_NAMES[role]}</Badge>}
          />
        )}
      </QueueList>
    </QueuePage>
  );
}
