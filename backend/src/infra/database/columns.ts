import { Column } from 'typeorm';

/** Whole milliseconds, as in a `Date`, so that a value read back equals the one stored. */
export const InstantColumn = ({ nullable = false } = {}) =>
  Column({ type: 'timestamptz', precision: 3, nullable });
