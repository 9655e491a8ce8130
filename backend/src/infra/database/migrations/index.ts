export * from './1799000000000-extensions.ts';
export * from './1799364390467-schema.ts';
export * from './1799364391289-room-for-pings.ts';
export * from './1799364391290-driver-search.ts';
export * from './1799364391291-child-implies-parent.ts';
export * from './1799374832777-parent-search.ts';
export * from './1799375277916-ride-follows.ts';
