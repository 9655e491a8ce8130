export * from './area/area.module.ts';
