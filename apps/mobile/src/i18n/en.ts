export * from '../common/common.text.ts';
export * from '../device/device.text.ts';
export * from '../features/account/account.text.ts';
export * from '../features/children/children.text.ts';
export * from '../features/notifications/notifications.text.ts';
export * from '../features/places/places.text.ts';
export * from '../features/sign-in/sign-in.text.ts';
export * from '../features/sos/sos.text.ts';
