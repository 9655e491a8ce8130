export * from './1799000000000-extensions.ts';
