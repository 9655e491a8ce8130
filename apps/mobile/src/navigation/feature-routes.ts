export * from '../features/account/account.routes.ts';
export * from '../features/children/children.routes.ts';
export * from '../features/notifications/notifications.routes.ts';
export * from '../features/places/places.routes.ts';
export * from '../features/sos/sos.routes.ts';
