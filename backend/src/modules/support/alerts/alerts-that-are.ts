import { type AlertStatus, CHILD_WAITING_KINDS } from '@homebell/domain';
import { type FindOptionsWhere, In, IsNull, Not } from 'typeorm';
import type { AlertEntity } from '../../alerts/alert.entity.ts';

export function alertsThatAre(status: AlertStatus | 'open'): FindOptionsWhere<AlertEntity> {
  return {
    open: { closedAt: IsNull() },
    childWaiting: { closedAt: IsNull(), kind: In(CHILD_WAITING_KINDS) },
    rideTrouble: { closedAt: IsNull(), kind: Not(In(CHILD_WAITING_KINDS)) },
    closed: { closedAt: Not(IsNull()) },
  }[status];
}
