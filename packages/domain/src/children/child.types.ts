import type { Repeatable } from '../api/api.types.ts';
import type { LocalDate } from '../time/local-time.ts';

export const MAX_CHILDREN = 6;

export interface Child {
  id: string;
  parentId: string;
  name: string;
  birthDate: LocalDate;
  schoolPlaceId: string | null;
  photoUrl: string | null;
  notes: string;
  /** Which of the family's six colours is this child's, from 0. */
  colorIndex: number;
}

export interface ChildInput extends Repeatable {
  name: string;
  birthDate: LocalDate;
  schoolPlaceId?: string | null;
  notes?: string;
}
