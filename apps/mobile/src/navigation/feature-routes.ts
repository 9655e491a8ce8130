export * from '../features/account/account.routes.ts';
