export interface Tariff {
  fareBaseMinor: number;
  farePerKmMinor: number;
  farePerStopMinor: number;
}

/** The one place where money is rounded: to a whole minor unit, half up. */
function proportionOf(amountMinor: number, parts: number, whole: number): number {
  return Math.round((amountMinor * parts) / whole);
}

export function percentOf(amountMinor: number, percent: number): number {
  return proportionOf(amountMinor, percent, 100);
}

export function fareFor(tariff: Tariff, km: number, extraStops = 0): number {
  const distanceMinor = proportionOf(tariff.farePerKmMinor, Math.round(km * 1000), 1000);
  return tariff.fareBaseMinor + distanceMinor + tariff.farePerStopMinor * extraStops;
}
