import { useSupportRideNow } from '@homebell/client';
import { Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { Banner } from '../../common/parts.tsx';
import { QueryView } from '../parts/query-view.tsx';

/** Reads the ride again before it shows the form, since the child may have set off meanwhile. */
export function CancelWarnings({ rideId, children }: { rideId: string; children: ReactNode }) {
  return (
    <QueryView query={useSupportRideNow(rideId)}>
      {({ status, strandsChild }) => (
        <Stack gap="lg">
          {status === 'onboard' && (
            <Banner>The child is in the car, and tracking will stop.</Banner>
          )}
          {strandsChild && status !== 'onboard' && (
            <Banner>
              This is today's ride home for a child whom we took to school. Agree with the parent
              who will collect them.
            </Banner>
          )}
          {children}
        </Stack>
      )}
    </QueryView>
  );
}
