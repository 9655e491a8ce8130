import { TEXT_RULES } from '@homebell/domain';
import { ActionIcon, TextInput } from '@mantine/core';
import { mdiMagnify } from '@mdi/js';
import { useEffect, useState } from 'react';
import { createSearchParams, useNavigate, useSearchParams } from 'react-router';
import { Icon } from '../../common/parts.tsx';
import { useQueuePath } from './use-queue-path.ts';

export function useSearchText(): string {
  const [params] = useSearchParams();
  return params.get('q')?.trim() ?? '';
}

/** The search lives in the address, so it survives a reload and can be passed to a colleague. */
export function QueueSearch({ label }: { label: string }) {
  const navigate = useNavigate();
  const pathname = useQueuePath();
  const searched = useSearchText();
  const [typed, setTyped] = useState(searched);
  useEffect(() => setTyped(searched), [searched]);

  const search = (q: string) =>
    void navigate({ pathname, search: q && createSearchParams({ q }).toString() });

  return (
    <form
      role="search"
      onSubmit={(event) => {
        event.preventDefault();
        search(typed);
      }}
    >
      <TextInput
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={TEXT_RULES.personName.maxLength}
        value={typed}
        onChange={({ target }) => {
          setTyped(target.value);
          if (target.value === '') search('');
        }}
        rightSection={
          <ActionIcon type="submit" aria-label="Search" variant="subtle" size="lg">
            <Icon path={mdiMagnify} />
          </ActionIcon>
        }
      />
    </form>
  );
}
