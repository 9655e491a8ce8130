export { AreaModule } from './area/area.module.ts';
