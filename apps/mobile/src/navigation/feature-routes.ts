export * from '../features/account/account.routes.ts';
export * from '../features/children/children.routes.ts';
export * from '../features/home/home.routes.ts';
export * from '../features/live-ride/live-ride.routes.ts';
export * from '../features/notifications/notifications.routes.ts';
export * from '../features/places/places.routes.ts';
export * from '../features/share-ride/share-ride.routes.ts';
export * from '../features/sos/sos.routes.ts';
