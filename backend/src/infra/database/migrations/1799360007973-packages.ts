import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Packages1799360007973 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `CREATE TABLE "days_off" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "parent_id" uuid NOT NULL, "child_ids" uuid array NOT NULL, "from_date" date NOT NULL, "to_date" date NOT NULL, CONSTRAINT "days_off_in_order" CHECK (from_date <= to_date), CONSTRAINT "PK_84e8ee130cd92f7ed08c7aac8b6" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_62595c862f6b35f1dad1da65d6" ON "days_off"  ("parent_id", "to_date")`,
    );
    await queryRunner.query(
      `CREATE TABLE "package_series" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "parent_id" uuid NOT NULL, "child_id" uuid, "home_place_id" uuid, "school_place_id" uuid, "period" text NOT NULL, "weekdays" integer array NOT NULL, "timetable" jsonb NOT NULL, "km" double precision NOT NULL, "first_start_date" date NOT NULL, "last_start_date" date NOT NULL, "next_start_date" date NOT NULL, "renews" boolean NOT NULL DEFAULT true, "renew_at" TIMESTAMP(3) WITH TIME ZONE, "stalled_by" text, CONSTRAINT "PK_445abb57d22c007024b366e959a" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_2dad1a742faf4d89a30485da54" ON "package_series"  ("parent_id")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_89a8e5918012578ab80305df48" ON "package_series"  ("child_id")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_c5c0d989c3f6c9eebd69eb6bc0" ON "package_series"  ("home_place_id")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_00635c3d491c72ddef5936cb00" ON "package_series"  ("school_place_id")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_1f686c92d77a2d2ea2af3d951f" ON "package_series"  ("renew_at") WHERE renew_at IS NOT NULL`,
    );
    await queryRunner.query(
      `CREATE TABLE "packages" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "parent_id" uuid NOT NULL, "series_id" uuid NOT NULL, "order_id" uuid NOT NULL, "status" text NOT NULL, "start_date" date NOT NULL, "end_date" date NOT NULL, "rides_total" integer NOT NULL, "fare_minor" integer NOT NULL, "skipped_legs" jsonb NOT NULL, "day_off_ride_ids" uuid array NOT NULL, "unsettled_rides" integer NOT NULL DEFAULT '0', "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, CONSTRAINT "UQ_7bbb2e1e292bd4d1f2beb231f4e" UNIQUE ("order_id"), CONSTRAINT "one_package_a_period" UNIQUE ("series_id", "start_date"), CONSTRAINT "PK_020801f620e21f943ead9311c98" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_ccd6503c5750e8e180b1bfad5f" ON "packages"  ("unsettled_rides") WHERE unsettled_rides > 0`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_bc14a0b3ff213b2c10699ae82a" ON "packages"  ("status", "end_date") WHERE status IN ('pendingPayment', 'active')`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_34e53e6dac3d844eaaa419295e" ON "packages"  ("parent_id", "created_at", "id")`,
    );
    await queryRunner.query(
      `CREATE TABLE "renewal_charges" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "order_id" uuid NOT NULL, "previous_provider_ref" text NOT NULL, CONSTRAINT "UQ_4a3797fc7df060a181cee87ae2d" UNIQUE ("order_id"), CONSTRAINT "PK_ca946a61efbca357b289ef06350" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `ALTER TABLE "days_off" ADD CONSTRAINT "FK_5d9f37c18dfe20492ac8111b8c7" FOREIGN KEY ("parent_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "package_series" ADD CONSTRAINT "FK_2dad1a742faf4d89a30485da54f" FOREIGN KEY ("parent_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "package_series" ADD CONSTRAINT "FK_89a8e5918012578ab80305df484" FOREIGN KEY ("child_id") REFERENCES "children"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "package_series" ADD CONSTRAINT "FK_c5c0d989c3f6c9eebd69eb6bc0c" FOREIGN KEY ("home_place_id") REFERENCES "places"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "package_series" ADD CONSTRAINT "FK_00635c3d491c72ddef5936cb007" FOREIGN KEY ("school_place_id") REFERENCES "places"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "packages" ADD CONSTRAINT "FK_8d552254ef031dac6c3de163b02" FOREIGN KEY ("series_id") REFERENCES "package_series"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "packages" ADD CONSTRAINT "FK_7bbb2e1e292bd4d1f2beb231f4e" FOREIGN KEY ("order_id") REFERENCES "payments"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "packages" ADD CONSTRAINT "FK_d3b144ccb7094d6e4738b1bad0d" FOREIGN KEY ("parent_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "renewal_charges" ADD CONSTRAINT "FK_4a3797fc7df060a181cee87ae2d" FOREIGN KEY ("order_id") REFERENCES "payments"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `ALTER TABLE "renewal_charges" DROP CONSTRAINT "FK_4a3797fc7df060a181cee87ae2d"`,
    );
    await queryRunner.query(
      `ALTER TABLE "packages" DROP CONSTRAINT "FK_d3b144ccb7094d6e4738b1bad0d"`,
    );
    await queryRunner.query(
      `ALTER TABLE "packages" DROP CONSTRAINT "FK_7bbb2e1e292bd4d1f2beb231f4e"`,
    );
    await queryRunner.query(
      `ALTER TABLE "packages" DROP CONSTRAINT "FK_8d552254ef031dac6c3de163b02"`,
    );
    await queryRunner.query(
      `ALTER TABLE "package_series" DROP CONSTRAINT "FK_00635c3d491c72ddef5936cb007"`,
    );
    await queryRunner.query(
      `ALTER TABLE "package_series" DROP CONSTRAINT "FK_c5c0d989c3f6c9eebd69eb6bc0c"`,
    );
    await queryRunner.query(
      `ALTER TABLE "package_series" DROP CONSTRAINT "FK_89a8e5918012578ab80305df484"`,
    );
    await queryRunner.query(
      `ALTER TABLE "package_series" DROP CONSTRAINT "FK_2dad1a742faf4d89a30485da54f"`,
    );
    await queryRunner.query(
      `ALTER TABLE "days_off" DROP CONSTRAINT "FK_5d9f37c18dfe20492ac8111b8c7"`,
    );
    await queryRunner.query(`DROP TABLE "renewal_charges"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_34e53e6dac3d844eaaa419295e"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_bc14a0b3ff213b2c10699ae82a"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_ccd6503c5750e8e180b1bfad5f"`);
    await queryRunner.query(`DROP TABLE "packages"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_1f686c92d77a2d2ea2af3d951f"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_00635c3d491c72ddef5936cb00"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_c5c0d989c3f6c9eebd69eb6bc0"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_89a8e5918012578ab80305df48"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_2dad1a742faf4d89a30485da54"`);
    await queryRunner.query(`DROP TABLE "package_series"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_62595c862f6b35f1dad1da65d6"`);
    await queryRunner.query(`DROP TABLE "days_off"`);
  }
}
