import type {
  Billing,
  LatLng,
  LocalDate,
  LocalTime,
  NoticeText,
  Notification,
  Ping,
  PushToken,
} from '@homebell/domain';
import type { ComponentType } from 'react';
import type { MapKit } from './map/map.types.ts';

/** After `denied` the system won't ask again, and only Settings can change it. */
export type Permission = 'granted' | 'askable' | 'denied';

type Unsubscribe = () => void;

export interface TokenStore {
  read: () => Promise<string | null>;
  save: (token: string) => Promise<void>;
  clear: () => Promise<void>;
}

/** A position as the phone measured it. What the phone doesn't know is left out. */
export interface Fix extends Omit<Ping, 'at'> {
  /** By the phone's clock, which may be wrong. */
  takenAtMs: number;
}

/** `always` also means precise: a driver who allows only an approximate position has denied it. */
export type LocationScope = 'whileUsing' | 'always';

export interface Locator {
  permission: (scope: LocationScope) => Promise<Permission>;
  /** Shows the system's prompt. Ask for `whileUsing` before `always`. */
  request: (scope: LocationScope) => Promise<Permission>;
  /** A fresh fix, or null if there is no permission or none comes in time. It never prompts. */
  current: () => Promise<Fix | null>;
  /** A recent fix that the phone already has, with no wait. */
  lastKnown: () => Promise<Fix | null>;
  /** About one fix a second, while the app is in front. */
  watch: (onFix: (fix: Fix) => void) => Unsubscribe;
}

/** About one fix a second, which keep coming while the phone is locked or the app is closed. */
export interface LocationStream {
  /** Called once, at the entry point. The listener may run with no screen mounted. */
  onFixes: (listener: (fixes: Fix[]) => Promise<void>) => void;
  /** Needs either permission, and the app in front. Android shows the notice throughout. */
  start: (notice: NoticeText) => Promise<void>;
  stop: () => Promise<void>;
}

export interface PickerRequest<Value> {
  title: string;
  value: Value;
  min?: Value;
  max?: Value;
}

/** Values are the area's dates and wall times, within the limits. Null means dismissed. */
export interface Pickers {
  date: (request: PickerRequest<LocalDate>) => Promise<LocalDate | null>;
  time: (request: PickerRequest<LocalTime>) => Promise<LocalTime | null>;
}

export interface PickedFile {
  uri: string;
  name: string;
  /** The MIME type. */
  type: string;
}

export interface PhotoRequest {
  source: 'camera' | 'library';
  /** Lets the user crop it to a square, as for a portrait. */
  square?: boolean;
}

/** Null means that the user backed out. */
export interface Files {
  /** The camera needs it; the library doesn't. */
  requestCamera: () => Promise<Permission>;
  pickPhoto: (request: PhotoRequest) => Promise<PickedFile | null>;
  /** An image or a PDF. */
  pickDocument: () => Promise<PickedFile | null>;
  toForm: (fields: Record<string, PickedFile | string>) => Promise<FormData>;
}

export interface Sharing {
  link: (link: { message: string; url: string }) => Promise<void>;
  /** Downloads `path` from the server as the signed-in user. */
  pdf: (pdf: { path: string; fileName: string }) => Promise<void>;
}

export type PushTap = Pick<Notification, 'kind' | 'rideId' | 'packageId'>;

export interface Push {
  permission: () => Promise<Permission>;
  request: () => Promise<Permission>;
  /** Null when this phone can't be reached by push. */
  token: () => Promise<PushToken | null>;
  /** The tap that launched the app is delivered too, once. */
  onTap: (listener: (tap: PushTap) => void) => Unsubscribe;
}

/** What only a phone can do. The entry point hands one to the app. */
export interface Device {
  /** With no trailing slash. */
  serverUrl: string;
  tokenStore: TokenStore;
  location: Locator;
  locationStream: LocationStream;
  pickers: Pickers;
  files: Files;
  share: Sharing;
  push: Push;
  billing: Billing;
  /** Opens the dialler. It rejects on a device that can't call. */
  call: (phone: string) => Promise<void>;
  openNavigation: (to: LatLng) => Promise<void>;
  /** The app's own page, unless another is named and the phone lets an app open it. */
  openSettings: (page?: 'locationSwitch') => Promise<void>;
  /** Clears the notices that are showing, and the app's copies of picked and shared files. */
  eraseTraces: () => Promise<void>;
  /** Screens use `AreaMap`, which draws with this. */
  map: MapKit;
  /** What the device draws over the app, such as its date picker. */
  Overlay: ComponentType;
}
