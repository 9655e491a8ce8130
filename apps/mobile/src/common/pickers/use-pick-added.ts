import { useEffect, useRef } from 'react';
import { newId } from '../forms/new-id.ts';

/** Gives ids for another screen to create a record under, and picks that record once it exists. */
export function usePickAdded(items: { id: string }[] | undefined, onPick: (id: string) => void) {
  const awaitedId = useRef<string>(null);

  useEffect(() => {
    const added = items?.find((item) => item.id === awaitedId.current);
    if (!added) return;
    awaitedId.current = null;
    onPick(added.id);
  }, [items, onPick]);

  return () => (awaitedId.current ??= newId());
}
