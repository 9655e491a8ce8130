import 'reflect-metadata';
import { appendFile, writeFile } from 'node:fs/promises';
import { runCommand } from '@homebell/backend/cli/run-command';
import { OperatorError } from '@homebell/backend/common/errors/operator.error';
import { openDatabase } from '@homebell/backend/infra/database/open-database';
import { format, resolveConfig } from 'prettier';
import { DataSource } from 'typeorm';
import { loadDevConfig } from '../server/dev-config.ts';
import { withScratchDatabase } from './databases.ts';

const FOLDER = 'backend/src/infra/database/migrations';

/** What the entities have that the migrations so far don't make. */
function findSchemaChanges() {
  return withScratchDatabase(loadDevConfig().databaseUrl, async (url) => {
    const migrated = await openDatabase(url);
    await migrated.destroy();
    // TypeORM reads a schema with overlapping queries, which pg allows only in a pipeline.
    const db = new DataSource({ ...migrated.options, extra: { pipeline: true } });
    await db.initialize();
    const changes = await db.driver.createSchemaBuilder().log();
    await db.destroy();
    return changes;
  });
}

function method(name: string, queries: { query: string }[]): string {
  const calls = queries.map(({ query }) => `await queryRunner.query(\`${query.trim()}\`);`);
  return `async ${name}(queryRunner: QueryRunner): Promise<void> { ${calls.join('\n')} }`;
}

await runCommand(async () => {
  const [name = ''] = process.argv.slice(2);
  if (!/^[a-z]+(-[a-z]+)*$/.test(name)) {
    throw new OperatorError('Usage: npm run migration:generate -- some-name');
  }
  const { upQueries, downQueries } = await findSchemaChanges();
  if (upQueries.length === 0) throw new OperatorError('The migrations already match the entities.');

  const stamp = Date.now();
  const file = `${stamp}-${name}.ts`;
  const className = name.replace(/(?:^|-)(.)/g, (_, letter: string) => letter.toUpperCase());
  const source = `import type { MigrationInterface, QueryRunner } from 'typeorm';

    export class ${className}${stamp} implements MigrationInterface {
      ${method('up', upQueries)}

      ${method('down', downQueries.toReversed())}
    }`;
  const filepath = `${FOLDER}/${file}`;
  await writeFile(filepath, await format(source, { ...(await resolveConfig(filepath)), filepath }));
  await appendFile(`${FOLDER}/index.ts`, `export * from './${file}';\n`);
  console.log(`Wrote ${filepath}`);
});
