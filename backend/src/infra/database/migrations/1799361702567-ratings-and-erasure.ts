import type { MigrationInterface, QueryRunner } from 'typeorm';

export class RatingsAndErasure1799361702567 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`DROP INDEX "public"."IDX_245139a46d790aa594934b0f1b"`);
    await queryRunner.query(
      `CREATE TABLE "ratings" ("ride_id" uuid NOT NULL, "parent_id" uuid NOT NULL, "driver_id" uuid NOT NULL, "stars" integer NOT NULL, "comment" text, CONSTRAINT "stars_in_range" CHECK (stars BETWEEN 1 AND 5), CONSTRAINT "PK_c8816ffe28b4b32442e7beffe82" PRIMARY KEY ("ride_id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_1c1ed1281a1bb3cfcc8b69dd10" ON "ratings"  ("driver_id")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_99dffb613a2e253f12163b0891" ON "users"  ("deletion_requested_at") WHERE phone IS NOT NULL`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_ca762636e4c05a1ce2a6035e58" ON "offers"  ("driver_id", "state")`,
    );
    await queryRunner.query(
      `ALTER TABLE "ratings" ADD CONSTRAINT "FK_c8816ffe28b4b32442e7beffe82" FOREIGN KEY ("ride_id") REFERENCES "rides"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "ratings" ADD CONSTRAINT "FK_1c1ed1281a1bb3cfcc8b69dd107" FOREIGN KEY ("driver_id") REFERENCES "drivers"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `ALTER TABLE "ratings" DROP CONSTRAINT "FK_1c1ed1281a1bb3cfcc8b69dd107"`,
    );
    await queryRunner.query(
      `ALTER TABLE "ratings" DROP CONSTRAINT "FK_c8816ffe28b4b32442e7beffe82"`,
    );
    await queryRunner.query(`DROP INDEX "public"."IDX_ca762636e4c05a1ce2a6035e58"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_99dffb613a2e253f12163b0891"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_1c1ed1281a1bb3cfcc8b69dd10"`);
    await queryRunner.query(`DROP TABLE "ratings"`);
    await queryRunner.query(
      `CREATE INDEX "IDX_245139a46d790aa594934b0f1b" ON "users" USING btree ("deletion_requested_at")`,
    );
  }
}
