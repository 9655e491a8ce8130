import type {
  AgentNote,
  AlertClosure,
  AlertStatus,
  ChatInput,
  Contact,
  DriverApproval,
  DriverRejection,
  Page,
  PaymentMatches,
  QueueCounts,
  QueueFilter,
  RefundInput,
  Ride,
  RideAlert,
  RideFilter,
  RideRemedy,
  SosStatus,
  SupportDriver,
  SupportDriverDetail,
  SupportPaymentDetail,
  SupportRide,
  SupportSos,
  SupportSosDetail,
  Ticket,
  TicketClosure,
  TicketDetail,
  TicketMessage,
  TicketStatus,
  VerificationStatus,
} from '@homebell/domain';
import { http } from '../connection/http.ts';

export const supportApi = {
  counts: () => http.get<QueueCounts>('/support/counts'),

  sos: {
    page: (filter: QueueFilter<SosStatus>) => http.get<Page<SupportSos>>('/support/sos', filter),
    read: (id: string) => http.get<SupportSosDetail>(`/support/sos/${id}`),
    acknowledge: (id: string) => http.post(`/support/sos/${id}/acknowledge`),
    resolve: (id: string, input: AgentNote) => http.post(`/support/sos/${id}/resolve`, input),
  },

  alerts: {
    page: (filter: QueueFilter<AlertStatus>) =>
      http.get<Page<RideAlert>>('/support/alerts', filter),
    read: (id: string) => http.get<RideAlert>(`/support/alerts/${id}`),
    close: (id: string, input: AlertClosure) => http.post(`/support/alerts/${id}/close`, input),
  },

  rides: {
    read: (id: string) => http.get<SupportRide>(`/support/rides/${id}`),
    remedy: (id: string, remedy: RideRemedy, input: AgentNote) =>
      http.post(`/support/rides/${id}/${remedy}`, input),
  },

  people: {
    search: (q: string, cursor?: string) =>
      http.get<Page<Contact>>('/support/people', { q, cursor }),
    read: (id: string) => http.get<Contact>(`/support/people/${id}`),
    rides: (id: string, filter: RideFilter) =>
      http.get<Page<Ride>>(`/support/people/${id}/rides`, filter),
  },

  drivers: {
    page: (filter: QueueFilter<VerificationStatus>) =>
      http.get<Page<SupportDriver>>('/support/drivers', filter),
    read: (id: string) => http.get<SupportDriverDetail>(`/support/drivers/${id}`),
    approve: (id: string, input: DriverApproval) =>
      http.post(`/support/drivers/${id}/approve`, input),
    reject: (id: string, input: DriverRejection) =>
      http.post(`/support/drivers/${id}/reject`, input),
    suspend: (id: string, input: AgentNote) => http.post(`/support/drivers/${id}/suspend`, input),
  },

  tickets: {
    page: (filter: QueueFilter<TicketStatus>) => http.get<Page<Ticket>>('/support/tickets', filter),
    read: (id: string) => http.get<TicketDetail>(`/support/tickets/${id}`),
    messages: (id: string, cursor?: string) =>
      http.get<Page<TicketMessage>>(`/support/tickets/${id}/messages`, { cursor }),
    reply: (id: string, input: ChatInput) => http.post(`/support/tickets/${id}/messages`, input),
    close: (id: string, input: TicketClosure) => http.post(`/support/tickets/${id}/close`, input),
  },

  payments: {
    search: (q: string, cursor?: string) =>
      http.get<PaymentMatches>('/support/payments', { q, cursor }),
    read: (id: string) => http.get<SupportPaymentDetail>(`/support/payments/${id}`),
    refund: (id: string, input: RefundInput) => http.post(`/support/payments/${id}/refunds`, input),
  },
};
