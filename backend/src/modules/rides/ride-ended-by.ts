import { type FindOperator, Raw } from 'typeorm';

/** For a column that holds a ride's id. It looks up each row's ride, so it suits a small table. */
export const RideEndedBy = (endedBy: Date) =>
  Raw((id) => `(SELECT ended_at FROM rides WHERE id = ${id}) <= :endedBy`, {
    endedBy,
  }) as FindOperator<string>;
