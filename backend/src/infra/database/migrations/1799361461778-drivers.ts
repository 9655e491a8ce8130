import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Drivers1799361461778 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`ALTER TABLE "drivers" ADD "suspended_by" text`);
    await queryRunner.query(
      `ALTER TABLE "rides" ADD "driver_share_percent" integer NOT NULL DEFAULT '0'`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_702bdb0243543e5c056c48a7ec" ON "drivers"  ("photo_file_id")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_df48d67456c827707825ac7a5a" ON "drivers"  ("licence_file_id")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_8ac5f4b136cd725e085a26b513" ON "drivers"  ("registration_file_id")`,
    );
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`DROP INDEX "public"."IDX_8ac5f4b136cd725e085a26b513"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_df48d67456c827707825ac7a5a"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_702bdb0243543e5c056c48a7ec"`);
    await queryRunner.query(`ALTER TABLE "rides" DROP COLUMN "driver_share_percent"`);
    await queryRunner.query(`ALTER TABLE "drivers" DROP COLUMN "suspended_by"`);
  }
}
