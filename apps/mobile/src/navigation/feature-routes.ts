export * from '../features/account/account.routes.ts';
export * from '../features/sos/sos.routes.ts';
