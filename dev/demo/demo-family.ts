import {
  addLocalDays,
  type Address,
  type AreaManifest,
  type Child,
  isInBounds,
  type LatLng,
  type LocalDate,
  type Place,
  type Purchase,
  type Ride,
} from '@homebell/domain';
import { differenceInMinutes, differenceInSeconds } from 'date-fns';
import { daysInYear } from 'date-fns/constants';
import type { ApiCaller } from '../simulator/api-caller.ts';
import { CHILDREN, RATINGS } from './cast.ts';
import type { FamilyPlaces } from './choose-places.ts';
import { drawPortrait } from './portrait.ts';

const NEARLY_OVER_SECONDS = 60;
const LEFT_OVER_MINUTES = 20;
const SCHOOL_DAYS = [1, 2, 3, 4, 5];

/** Does what the demo parent would do in the app. What they already have is used again. */
export class DemoFamily {
  constructor(
    readonly api: ApiCaller,
    private readonly area: AreaManifest,
    private readonly places: FamilyPlaces,
  ) {}

  async nextSchoolRun(): Promise<Ride | undefined> {
    const rides = await this.api.list<Ride>('/rides', { phase: 'open' });
    return rides.find(
      (ride) =>
        ride.type === 'schoolAm' && ride.stops.some(this.isInArea) && this.isWorthWatching(ride),
    );
  }

  readNotices(): Promise<void> {
    return this.api.post('/notifications/read');
  }

  /** A database that is kept after a new import still has the old town's packages. */
  async cancelPackagesElsewhere(): Promise<void> {
    const rides = await this.api.list<Ride>('/rides', { phase: 'open' });
    const left = rides.filter(
      (ride) => ride.status === 'scheduled' && !ride.stops.some(this.isInArea),
    );
    const packageOfChild = new Map(left.map(({ childId, packageId }) => [childId, packageId]));
    for (const id of packageOfChild.values()) await this.api.post(`/packages/${id}/cancel`);
  }

  /** Possible only once the old town's last ride has ended. */
  async deletePlacesElsewhere(): Promise<void> {
    const places = await this.api.list<Place>('/places');
    const left = places.filter((place) => !this.isInArea(place));
    for (const { id } of left) await this.api.call('DELETE', `/places/${id}`);
  }

  async rateRidesFrom(from: LocalDate): Promise<void> {
    const rides = await this.api.list<Ride>('/rides', { from });
    const driven = rides.filter(({ status }) => status === 'completed');
    for (const [index, { id }] of driven.slice(0, RATINGS.length).entries())
      await this.api.post(`/rides/${id}/rating`, RATINGS[index]);
  }

  async buyPackages(startDate: LocalDate): Promise<void> {
    const homePlaceId = await this.savePlace({ ...this.places.home, label: 'Home' });
    for (const child of CHILDREN) {
      const schoolPlaceId = await this.savePlace(this.places[child.school]);
      const childId = await this.enrol(child, schoolPlaceId, startDate);
      const { orderId } = await this.api.post<{ orderId: string }>('/packages', {
        ...child.plan,
        childId,
        homePlaceId,
        schoolPlaceId,
        startDate,
        weekdays: SCHOOL_DAYS,
      });
      const { providerRef } = await this.api.post<Purchase>('/dev/purchases', {
        orderId,
        approve: true,
      });
      await this.api.post('/payments/confirm', { orderId, providerRef });
    }
    await this.savePlace(this.places.club);
  }

  private readonly isInArea = (point: LatLng) => isInBounds(this.area.bounds, point);

  /** It is neither nearly over, nor left over from when the server was last running. */
  private isWorthWatching({ status, scheduledAt, etaAt }: Ride): boolean {
    if (differenceInMinutes(this.api.now, scheduledAt) > LEFT_OVER_MINUTES) return false;
    if (status !== 'onboard' || !etaAt) return true;
    return differenceInSeconds(etaAt, this.api.now) > NEARLY_OVER_SECONDS;
  }

  private async savePlace(address: Address): Promise<string> {
    const places = await this.api.list<Place>('/places');
    const saved = places.find(({ lat, lng }) => lat === address.lat && lng === address.lng);
    return (saved ?? (await this.api.post<Place>('/places', address))).id;
  }

  private async enrol(
    { name, age, notes, looks }: (typeof CHILDREN)[number],
    schoolPlaceId: string,
    today: LocalDate,
  ): Promise<string> {
    const known = (await this.api.list<Child>('/children')).find((child) => child.name === name);
    if (known)
      return (await this.api.call<Child>('PATCH', `/children/${known.id}`, { schoolPlaceId })).id;

    const birthDate = addLocalDays(today, -Math.round((age + 0.4) * daysInYear));
    const { id } = await this.api.post<Child>('/children', {
      name,
      birthDate,
      notes,
      schoolPlaceId,
    });
    const form = new FormData();
    form.set('photo', new Blob([await drawPortrait(looks)]));
    await this.api.put(`/children/${id}/photo`, form);
    return id;
  }
}
