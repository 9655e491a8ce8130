export * from './1799000000000-extensions.ts';
export * from './1799359632118-core.ts';
export * from './1799359768643-addresses.ts';
export * from './1799359796614-travel-tallies.ts';
export * from './1799359804639-prepaid.ts';
export * from './1799359915013-sos-and-chat.ts';
export * from './1799360007973-packages.ts';
export * from './1799360052946-dispatch.ts';
