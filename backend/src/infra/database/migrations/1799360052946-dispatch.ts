import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Dispatch1799360052946 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `CREATE TABLE "offers" ("id" BIGSERIAL NOT NULL, "ride_id" uuid NOT NULL, "driver_id" uuid NOT NULL, "state" text NOT NULL, "offered_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "expires_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "pickup_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "km_to_pickup" double precision NOT NULL, "seconds_to_pickup" integer NOT NULL, "is_previous_driver" boolean NOT NULL, CONSTRAINT "PK_4c88e956195bba85977da21b8f4" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_d5f857c0996ef98cc6e1b98d34" ON "offers"  ("ride_id", "driver_id")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_0bf1c1ac62521b3c6d448e3355" ON "offers"  ("driver_id") WHERE state = 'open'`,
    );
    await queryRunner.query(
      `CREATE UNIQUE INDEX "one_open_offer_for_a_ride" ON "offers"  ("ride_id") WHERE state = 'open'`,
    );
    await queryRunner.query(`ALTER TABLE "rides" ADD "start_by" TIMESTAMP(3) WITH TIME ZONE`);
    await queryRunner.query(`ALTER TABLE "rides" ADD "hand_back_at" TIMESTAMP(3) WITH TIME ZONE`);
    await queryRunner.query(
      `ALTER TABLE "rides" ADD "is_reported_late" boolean NOT NULL DEFAULT false`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_2ce30a0c9085c3125890a9d371" ON "drivers"  ("id") WHERE online`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_ce6ce213a40b4ddb1a00b7d261" ON "drivers"  ("verification_status", "licence_expiry")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_4cfb318834fe5f1ce6f16ada30" ON "rides"  ("driver_id") WHERE ended_at IS NULL AND driver_id IS NOT NULL`,
    );
    await queryRunner.query(
      `ALTER TABLE "offers" ADD CONSTRAINT "FK_ff4f60a1303f90df2c9c4079dc6" FOREIGN KEY ("ride_id") REFERENCES "rides"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "offers" ADD CONSTRAINT "FK_4c08f13e6bb2dab46663a42ff8c" FOREIGN KEY ("driver_id") REFERENCES "drivers"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `ALTER TABLE "offers" DROP CONSTRAINT "FK_4c08f13e6bb2dab46663a42ff8c"`,
    );
    await queryRunner.query(
      `ALTER TABLE "offers" DROP CONSTRAINT "FK_ff4f60a1303f90df2c9c4079dc6"`,
    );
    await queryRunner.query(`DROP INDEX "public"."IDX_4cfb318834fe5f1ce6f16ada30"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_ce6ce213a40b4ddb1a00b7d261"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_2ce30a0c9085c3125890a9d371"`);
    await queryRunner.query(`ALTER TABLE "rides" DROP COLUMN "is_reported_late"`);
    await queryRunner.query(`ALTER TABLE "rides" DROP COLUMN "hand_back_at"`);
    await queryRunner.query(`ALTER TABLE "rides" DROP COLUMN "start_by"`);
    await queryRunner.query(`DROP INDEX "public"."one_open_offer_for_a_ride"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_0bf1c1ac62521b3c6d448e3355"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_d5f857c0996ef98cc6e1b98d34"`);
    await queryRunner.query(`DROP TABLE "offers"`);
  }
}
