import type { MigrationInterface, QueryRunner } from 'typeorm';

/** Both are trusted extensions, which a database's owner may create. */
export class Extensions1799000000000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('CREATE EXTENSION IF NOT EXISTS btree_gist');
    await queryRunner.query('CREATE EXTENSION IF NOT EXISTS pg_trgm');
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP EXTENSION btree_gist, pg_trgm');
  }
}
