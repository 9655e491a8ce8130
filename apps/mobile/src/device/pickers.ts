import type { PickerRequest, Pickers } from './device.types.ts';

export interface ModeRequest extends PickerRequest<string> {
  mode: keyof Pickers;
}

/** Dates and times are written so that they sort as text. */
function withinLimits(value: string, { min, max }: ModeRequest): string {
  if (min && value < min) return min;
  return max && value > max ? max : value;
}

/** Holds any picker to a request's limits, since some, like Android's clock, take none. */
export function limitedPickers(show: (request: ModeRequest) => Promise<string | null>): Pickers {
  async function pick(request: ModeRequest) {
    const picked = await show({ ...request, value: withinLimits(request.value, request) });
    return picked ? withinLimits(picked, request) : null;
  }

  return {
    date: (request) => pick({ ...request, mode: 'date' }),
    time: (request) => pick({ ...request, mode: 'time' }),
  };
}
