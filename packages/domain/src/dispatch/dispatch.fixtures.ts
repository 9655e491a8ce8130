import { stopsThrough } from '../rides/stops.ts';

export const at = (time) => new Date(`2027-03-15T${time}Z`);

/** A point so many metres north of the home. */
export const north = (metres) => ({ lat: 52 + metres / 111_195, lng: -3 });

export const HOME = { id: 'home', label: 'Home', addressText: '', ...north(0) };
export const CLUB = { id: 'club', label: 'Club', addressText: '', ...north(1000) };
export const SCHOOL = { id: 'school', label: 'School', addressText: '', ...north(2000) };

/** From home to school, in ten minutes. */
export const rideAt = (time, details) => ({
  status: 'assigned',
  stops: stopsThrough([HOME, SCHOOL]),
  scheduledAt: at(time),
  plannedEndAt: new Date(at(time).getTime() + 600_000),
  isUrgent: false,
  promisedAt: null,
  etaAt: null,
  ...details,
});
