import type { MigrationInterface, QueryRunner } from 'typeorm';

export class PutBacksAndOverdue1799362306676 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`ALTER TABLE "rides" ADD "usual_arrive_by" text`);
    await queryRunner.query(
      `CREATE INDEX "IDX_afbf93f3c6c2d3d1b9f574c751" ON "alerts"  ("ride_id")`,
    );
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`DROP INDEX "public"."IDX_afbf93f3c6c2d3d1b9f574c751"`);
    await queryRunner.query(`ALTER TABLE "rides" DROP COLUMN "usual_arrive_by"`);
  }
}
