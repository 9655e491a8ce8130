import type { MigrationInterface, QueryRunner } from 'typeorm';

/** Otherwise PostgreSQL expects few rides to match both, and sorts a whole history for one page. */
export class ChildImpliesParent1799364391291 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      'CREATE STATISTICS child_implies_parent (dependencies) ON child_id, parent_id FROM rides',
    );
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP STATISTICS child_implies_parent');
  }
}
