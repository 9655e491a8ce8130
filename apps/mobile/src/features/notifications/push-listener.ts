import { noticesApi } from '@homebell/client';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDevice } from '../../device/device.context.tsx';
import { useOpenNotice } from './use-open-notice.ts';
import { usePushPermission } from './use-push-permission.ts';

/** The system may replace a phone's token at any time. */
const REGISTRATION_FRESH_MS = 60 * 60 * 1000;

/** Keeps this phone registered for pushes, and follows a tap on one. */
export function PushListener() {
  const { push } = useDevice();
  const { permission } = usePushPermission();
  const openNotice = useOpenNotice();

  // As a query, a failed registration is tried again on reconnecting and on returning to the app.
  useQuery({
    queryKey: ['pushRegistration'],
    async queryFn() {
      const token = await push.token();
      if (token) await noticesApi.registerPhone(token);
      return token;
    },
    enabled: permission === 'granted',
    staleTime: ({ state }) => (state.data ? REGISTRATION_FRESH_MS : 0),
    gcTime: 0,
  });

  useEffect(() => push.onTap(openNotice), [push, openNotice]);

  return null;
}
