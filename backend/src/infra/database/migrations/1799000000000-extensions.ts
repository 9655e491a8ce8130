import type { MigrationInterface, QueryRunner } from 'typeorm';

/** The overlap constraints need it. It is trusted, so a database's owner may create it. */
export class Extensions1799000000000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('CREATE EXTENSION IF NOT EXISTS btree_gist');
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP EXTENSION btree_gist');
  }
}
