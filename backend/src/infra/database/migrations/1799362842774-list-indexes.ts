import type { MigrationInterface, QueryRunner } from 'typeorm';

export class ListIndexes1799362842774 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`DROP INDEX "public"."IDX_28dc033f8f862a58dfb882c1d7"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_4cfb318834fe5f1ce6f16ada30"`);
    await queryRunner.query(
      `CREATE INDEX "IDX_6d12fefd33fd339b3f44cefe7a" ON "drivers"  ("submitted_at", "id")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_a067507f6a4e6235e159e8a4ae" ON "rides"  ("driver_id", "scheduled_at", "id") WHERE ended_at IS NULL AND driver_id IS NOT NULL`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_f4aa0dea4dafdf68d1ce55d24f" ON "rides"  ("parent_id", "scheduled_at", "id") WHERE ended_at IS NULL`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_7c21055f354aec231570dd6021" ON "packages"  ("parent_id") WHERE status IN ('pendingPayment', 'active')`,
    );
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`DROP INDEX "public"."IDX_7c21055f354aec231570dd6021"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_f4aa0dea4dafdf68d1ce55d24f"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_a067507f6a4e6235e159e8a4ae"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_6d12fefd33fd339b3f44cefe7a"`);
    await queryRunner.query(
      `CREATE INDEX "IDX_4cfb318834fe5f1ce6f16ada30" ON "rides" USING btree ("driver_id") WHERE ((ended_at IS NULL) AND (driver_id IS NOT NULL))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_28dc033f8f862a58dfb882c1d7" ON "rides" USING btree ("parent_id") WHERE (ended_at IS NULL)`,
    );
  }
}
