import { useMarkSeen } from '@homebell/client';
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

const subscribe = (onChange: () => void) => focusManager.subscribe(onChange);

/** Tells the server that a message is on screen, so that it sends no notice about it. */
export function useReportSeen(messageId: string | undefined): void {
  const isScreenInFront = useIsFocused();
  const isAppInFront = useSyncExternalStore(subscribe, () => focusManager.isFocused());
  const { mutate: markSeen } = useMarkSeen();

  useEffect(() => {
    if (messageId && isScreenInFront && isAppInFront) markSeen(messageId);
  }, [messageId, isScreenInFront, isAppInFront, markSeen]);
}
