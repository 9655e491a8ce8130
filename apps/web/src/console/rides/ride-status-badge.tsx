import type { RideStatus } from '@homebell/domain';
import { Badge } from '@mantine/core';
import { RIDE_STATUSES } from './ride-wording.ts';

export function RideStatusBadge({ status }: { status: RideStatus }) {
  const { label, tone } = RIDE_STATUSES[status];
  return <Badge color={tone}>{label}</Badge>;
}
