import 'reflect-metadata';
import { AreaConfig } from '../config/config.ts';
import { loadConfig } from '../config/load-config.ts';
import { importArea } from '../modules/area/import/import-area.ts';
import { readArguments } from '../modules/area/import/read-arguments.ts';
import { runCommand } from './run-command.ts';

function report(step: string): void {
  console.log(`${process.uptime().toFixed(1).padStart(5)} s  ${step}`);
}

await runCommand(async () => {
  const source = readArguments(process.argv.slice(2));
  const { areaDir } = loadConfig(AreaConfig);
  await importArea(source, areaDir, report);
  report(`The area is in ${areaDir}. Restart the servers and rebuild the app to use it.`);
});
