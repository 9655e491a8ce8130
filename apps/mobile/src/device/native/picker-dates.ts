import { format } from 'date-fns';
import type { ModeRequest } from '../pickers.ts';

const ANY_DAY = '2000-01-01';

function toDate(mode: ModeRequest['mode'], value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00` : `${ANY_DAY}T${value}`);
}

/**
 * The system's pickers speak in instants and show them in the phone's zone. These instants stand
 * for nothing but what the picker shows, so the phone's zone never reaches a booking.
 */
export function toPickerDates({ mode, value, min, max }: ModeRequest) {
  return {
    mode,
    value: toDate(mode, value),
    minimumDate: min ? toDate(mode, min) : undefined,
    maximumDate: max ? toDate(mode, max) : undefined,
  };
}

export function fromPickerDate(mode: ModeRequest['mode'], shown: Date): string {
  return format(shown, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}
