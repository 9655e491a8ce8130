import { dispatchApi, RequestError } from '@homebell/client';
import { type DriverStep, type Ride, withWaitingSteps } from '@homebell/domain';
import { queryClient } from '../../common/session/session.ts';
import { createUserStore } from '../../common/session/user-store.ts';
import { oneRunAtATime } from './one-run-at-a-time.ts';

interface LoggedStep {
  rideId: string;
  step: DriverStep;
  state: 'waiting' | 'accepted' | 'refused';
  refusal?: string;
}

/**
 * The steps tapped on this phone. Accepted ones stay until the next ride starts: they may have gone
 * while the app was closed, and the stored copy of their ride then knows nothing of them.
 */
export const useStepLog = createUserStore<{ log: LoggedStep[] }>('steps', { log: [] });

export const isWaiting = ({ state }: LoggedStep) => state === 'waiting';

export const firstWaitingStep = () => useStepLog.getState().log.find(isWaiting);

export const useStepsOf = (id: string) => useStepLog().log.filter(({ rideId }) => rideId === id);

/** Brings a ride, as it was last read, up to date with this phone's steps. */
export function useWithOwnSteps() {
  const { log } = useStepLog();
  return (ride: Ride): Ride => {
    const standing = log.filter(({ rideId, state }) => rideId === ride.id && state !== 'refused');
    const steps = standing.map(({ step }) => step);
    return withWaitingSteps(ride, steps);
  };
}

function changeLog(change: (log: LoggedStep[]) => LoggedStep[]): void {
  void useStepLog.setState(({ log }) => ({ log: change(log) }));
}

function settle(sent: LoggedStep, outcome: Pick<LoggedStep, 'state' | 'refusal'>): void {
  changeLog((log) => log.map((logged) => (logged === sent ? { ...sent, ...outcome } : logged)));
}

export function refreshRides(): void {
  void queryClient.invalidateQueries({ queryKey: ['rides'] });
  void queryClient.invalidateQueries({ queryKey: ['earnings'] });
}

async function send(rideId: string, step: DriverStep): Promise<void> {
  queryClient.setQueryData(['rides', rideId], await dispatchApi.takeStep({ rideId, ...step }));
}

/** Start can't wait for a signal, as the server hands back a ride that it hasn't seen start. */
export async function sendStart(rideId: string, step: DriverStep): Promise<void> {
  await send(rideId, step).finally(refreshRides);
  changeLog((log) => [...log.filter(isWaiting), { rideId, step, state: 'accepted' }]);
}

export function keepStep(rideId: string, step: DriverStep): void {
  changeLog((log) => [...log, { rideId, step, state: 'waiting' }]);
}

/** A refusal doesn't hold back the steps after it: a pickup on a lost ride must reach support. */
export const sendWaitingSteps = oneRunAtATime(async () => {
  for (let next = firstWaitingStep(); next; next = firstWaitingStep()) {
    try {
      await send(next.rideId, next.step);
      settle(next, { state: 'accepted' });
    } catch (error) {
      if (!RequestError.isRefusal(error)) return;
      settle(next, { state: 'refused', refusal: error.message });
    }
    refreshRides();
  }
});
