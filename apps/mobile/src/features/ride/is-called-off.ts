import type { Ride } from '@homebell/domain';

export const isCalledOff = ({ status }: Ride) => status === 'cancelled' || status === 'noDriver';
