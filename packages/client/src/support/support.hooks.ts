import type {
  AgentNote,
  AlertClosure,
  AlertStatus,
  ChatInput,
  DriverApproval,
  DriverRejection,
  QueueFilter,
  RefundInput,
  RideFilter,
  RideRemedy,
  SosStatus,
  TicketClosure,
  TicketStatus,
  VerificationStatus,
} from '@homebell/domain';
import { useQuery } from '@tanstack/react-query';
import { usePagedList, useWrite } from '../queries/query.hooks.ts';
import { useRideFrames } from '../tracking/tracking.hooks.ts';
import { supportApi } from './support.api.ts';

/** The socket brings changes at once. This is for the SOS that arrives while it is down. */
const RECOUNT_MS = 15_000;

const { sos, alerts, rides, people, drivers, tickets, payments } = supportApi;

const useRecord = <Item>(kind: string, id: string, read: (id: string) => Promise<Item>) =>
  useQuery({ queryKey: ['support', kind, id], queryFn: () => read(id) });

const useAction = <Input = void>(act: (input: Input) => Promise<void>) =>
  useWrite(act, ['support']);

export const useQueueCounts = () =>
  useQuery({
    queryKey: ['support', 'counts'],
    queryFn: supportApi.counts,
    refetchInterval: RECOUNT_MS,
    refetchIntervalInBackground: true,
    // A retry waits for the tab to be in front, and would hold up every count until then.
    retry: false,
  });

export const useSosQueue = (status: SosStatus) =>
  usePagedList(['support', 'sos', { status }], (cursor) => sos.page({ status, cursor }));
export const useSupportSos = (id: string) => useRecord('sos', id, sos.read);
export const useAcknowledgeSos = (id: string) => useAction(() => sos.acknowledge(id));
export const useResolveSos = (id: string) =>
  useAction((input: AgentNote) => sos.resolve(id, input));

export const useAlertQueue = (status: AlertStatus) =>
  usePagedList(['support', 'alerts', { status }], (cursor) => alerts.page({ status, cursor }));
export const useRideAlert = (id: string) => useRecord('alerts', id, alerts.read);
export const useCloseAlert = (id: string) =>
  useAction((input: AlertClosure) => alerts.close(id, input));

export function useSupportRide(id: string) {
  const query = useRecord('rides', id, rides.read);
  useRideFrames(query.data, ({ event }) => {
    if (event === 'status') void query.refetch();
  });
  return query;
}
/** Never from the cache. */
export const useSupportRideNow = (id: string) =>
  useQuery({ queryKey: ['support', 'rides', id, 'now'], queryFn: () => rides.read(id), gcTime: 0 });
export const useRideRemedy = (id: string, remedy: RideRemedy) =>
  useAction((input: AgentNote) => rides.remedy(id, remedy, input));

export const usePeopleSearch = (q: string) =>
  usePagedList(['support', 'people', { q }], (cursor) => people.search(q, cursor));
export const usePerson = (id: string) => useRecord('people', id, people.read);
export const useRidesOfPerson = (id: string, filter: RideFilter) =>
  usePagedList(['support', 'people', id, filter], (cursor) =>
    people.rides(id, { ...filter, cursor }),
  );

export const useDriverQueue = (filter: QueueFilter<VerificationStatus>) =>
  usePagedList(['support', 'drivers', filter], (cursor) => drivers.page({ ...filter, cursor }));
export const useSupportDriver = (id: string) => useRecord('drivers', id, drivers.read);
export const useApproveDriver = (id: string) =>
  useAction((input: DriverApproval) => drivers.approve(id, input));
export const useRejectDriver = (id: string) =>
  useAction((input: DriverRejection) => drivers.reject(id, input));
export const useSuspendDriver = (id: string) =>
  useAction((input: AgentNote) => drivers.suspend(id, input));

export const useTicketQueue = (status: TicketStatus) =>
  usePagedList(['support', 'tickets', { status }], (cursor) => tickets.page({ status, cursor }));
export const useTicket = (id: string) => useRecord('tickets', id, tickets.read);
export const useTicketMessages = (id: string) =>
  usePagedList(['support', 'tickets', id, 'messages'], (cursor) => tickets.messages(id, cursor));
export const useReplyToTicket = (id: string) =>
  useAction((input: ChatInput) => tickets.reply(id, input));
export const useCloseTicket = (id: string) =>
  useAction((input: TicketClosure) => tickets.close(id, input));

export const usePaymentSearch = (q: string) =>
  usePagedList(['support', 'payments', { q }], (cursor) => payments.search(q, cursor));
export const useParentWithPhone = (q: string) =>
  useQuery({
    queryKey: ['support', 'parents', q],
    queryFn: async () => (await payments.search(q)).parent,
    enabled: q !== '',
  });
export const useSupportPayment = (id: string) => useRecord('payments', id, payments.read);
export const useIssueRefund = (id: string) =>
  useAction((input: RefundInput) => payments.refund(id, input));
