import type { MigrationInterface, QueryRunner } from 'typeorm';

export class ParentSearch1799374832777 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE INDEX parents_by_name ON users USING gin (folded(name) gin_trgm_ops)
        WITH (fastupdate = off) WHERE role = 'parent'`);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP INDEX parents_by_name');
  }
}
