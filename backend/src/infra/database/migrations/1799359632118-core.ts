import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Core1799359632118 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `CREATE TABLE "sessions" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "token_hash" text NOT NULL, "phone" text NOT NULL, "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, CONSTRAINT "UQ_abaa9e068cdd390bc5210f79884" UNIQUE ("token_hash"), CONSTRAINT "PK_3238ef96f18b355b671619111bc" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_c7ffaabd1d19b55da4618231bd" ON "sessions"  ("phone")`,
    );
    await queryRunner.query(
      `CREATE TABLE "sign_in_codes" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "phone" text NOT NULL, "network_hash" text NOT NULL, "code_hash" text NOT NULL, "tries_left" integer NOT NULL, "sent_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, CONSTRAINT "PK_24f300b58e6f0c283b16257d15f" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_d6e751a65db618e96cfdcdc8d0" ON "sign_in_codes"  ("phone")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_47ff40415aabce091b0490119a" ON "sign_in_codes"  ("network_hash")`,
    );
    await queryRunner.query(
      `CREATE TABLE "users" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "role" text NOT NULL, "phone" text, "name" text NOT NULL, "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "deletion_requested_at" TIMESTAMP(3) WITH TIME ZONE, CONSTRAINT "UQ_a000cca60bcf04454e727699490" UNIQUE ("phone"), CONSTRAINT "PK_a3ffb1c0c8416b9fc6f907b7433" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(`CREATE INDEX "IDX_ace513fa30d485cfd25c11a9e4" ON "users"  ("role")`);
    await queryRunner.query(
      `CREATE INDEX "IDX_245139a46d790aa594934b0f1b" ON "users"  ("deletion_requested_at")`,
    );
    await queryRunner.query(
      `CREATE TABLE "alerts" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "kind" text NOT NULL, "ride_id" uuid NOT NULL, "raised_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "closed_at" TIMESTAMP(3) WITH TIME ZONE, "agent_id" uuid, CONSTRAINT "PK_60f895662df096bfcdfab7f4b96" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE UNIQUE INDEX "IDX_efa7075a2bd3daa7056cfd58b5" ON "alerts"  ("ride_id", "kind") WHERE closed_at IS NULL`,
    );
    await queryRunner.query(
      `CREATE TABLE "files" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "owner_id" uuid NOT NULL, "content_type" text NOT NULL, "bytes" bytea NOT NULL, CONSTRAINT "PK_6c16b9093a142e0e7613b04a3d9" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_4bc1db1f4f34ec9415acd88afd" ON "files"  ("owner_id")`,
    );
    await queryRunner.query(
      `CREATE TABLE "places" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "owner_id" uuid NOT NULL, "label" text NOT NULL, "address_text" text NOT NULL, "lat" double precision NOT NULL, "lng" double precision NOT NULL, "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, CONSTRAINT "PK_1afab86e226b4c3bc9a74465c12" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_5e271f7be6853c77c9effaa434" ON "places"  ("owner_id")`,
    );
    await queryRunner.query(
      `CREATE TABLE "children" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "parent_id" uuid NOT NULL, "name" text NOT NULL, "birth_date" date NOT NULL, "school_place_id" uuid, "photo_file_id" uuid, "notes" text NOT NULL DEFAULT '', "color_index" integer NOT NULL, "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, CONSTRAINT "UQ_3002f1e3c406db9862ddf9f0834" UNIQUE ("parent_id", "color_index"), CONSTRAINT "color_in_palette" CHECK (color_index BETWEEN 0 AND 5), CONSTRAINT "PK_8c5a7cbebf2c702830ef38d22b0" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_276e3fe59668c6d4c0f6e66bdb" ON "children"  ("school_place_id")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_ed048e9ce44644fbd9cbecbb9b" ON "children"  ("photo_file_id")`,
    );
    await queryRunner.query(
      `CREATE TABLE "drivers" ("id" uuid NOT NULL, "licence_no" text NOT NULL, "licence_expiry" date NOT NULL, "vehicle" jsonb NOT NULL, "photo_file_id" uuid, "licence_file_id" uuid, "registration_file_id" uuid, "submitted_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "verification_status" text NOT NULL, "reject_reason" text, "background_check_date" date, "stars_total" integer NOT NULL DEFAULT '0', "rating_count" integer NOT NULL DEFAULT '0', "online" boolean NOT NULL DEFAULT false, "position" jsonb, "lapses_in_a_row" integer NOT NULL DEFAULT '0', CONSTRAINT "PK_92ab3fb69e566d3eb0cae896047" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_1a5070fe4a94dcd07391924f27" ON "drivers"  ("verification_status", "submitted_at", "id")`,
    );
    await queryRunner.query(
      `CREATE TABLE "muted_kinds" ("user_id" uuid NOT NULL, "kind" text NOT NULL, CONSTRAINT "PK_1ab9a7d520efb8e3c38a58254aa" PRIMARY KEY ("user_id", "kind"))`,
    );
    await queryRunner.query(
      `CREATE TABLE "notifications" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "user_id" uuid NOT NULL, "kind" text NOT NULL, "ride_id" uuid, "package_id" uuid, "title" text NOT NULL, "body" text NOT NULL, "sent_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "read" boolean NOT NULL, "push_due_at" TIMESTAMP(3) WITH TIME ZONE, "push_tries" integer NOT NULL, CONSTRAINT "PK_6a72c3c0f683f6462415e653c3a" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_47d4dc999f6c62a7918c8bd206" ON "notifications"  ("push_due_at") WHERE push_due_at IS NOT NULL`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_b8c67e3d00b29d81d24a76f126" ON "notifications"  ("user_id") WHERE NOT read`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_9598f06808f0f60f995bdc3302" ON "notifications"  ("user_id", "sent_at", "id")`,
    );
    await queryRunner.query(
      `CREATE TABLE "payments" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "serial" SERIAL NOT NULL, "parent_id" uuid NOT NULL, "package_id" uuid, "ride_id" uuid, "description" text NOT NULL, "amount_minor" integer NOT NULL, "refunded_minor" integer NOT NULL DEFAULT '0', "currency" text NOT NULL, "status" text NOT NULL DEFAULT 'created', "decline_reason" text, "provider_ref" text, "receipt_no" text, "discarded" boolean NOT NULL DEFAULT false, "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "expires_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "paid_at" TIMESTAMP(3) WITH TIME ZONE, CONSTRAINT "UQ_f4b4af0e4dc1ec56503cd1288c3" UNIQUE ("provider_ref"), CONSTRAINT "UQ_3b98272cba74c32fe41248e7e3d" UNIQUE ("receipt_no"), CONSTRAINT "refunds_within_amount" CHECK (refunded_minor BETWEEN 0 AND amount_minor), CONSTRAINT "PK_197ab7af18c93fbb0c9b28b4a59" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_2d5b0d1d593ced169c1ac99d63" ON "payments"  ("package_id")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_049cbf9d514c471f2f1d1f5b39" ON "payments"  ("parent_id", "created_at", "id")`,
    );
    await queryRunner.query(
      `CREATE TABLE "refunds" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "payment_id" uuid NOT NULL, "provider_ref" text NOT NULL, "amount_minor" integer NOT NULL, "reason" text NOT NULL, "agent_id" uuid, "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "sent_at" TIMESTAMP(3) WITH TIME ZONE, CONSTRAINT "refund_is_positive" CHECK (amount_minor > 0), CONSTRAINT "PK_5106efb01eeda7e49a78b869738" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_7f48aa5d56c42aeb495db01668" ON "refunds"  ("payment_id")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_8ee36327e675c046ba33467784" ON "refunds"  ("created_at") WHERE sent_at IS NULL`,
    );
    await queryRunner.query(
      `CREATE TABLE "rides" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "parent_id" uuid NOT NULL, "child_id" uuid, "driver_id" uuid, "package_id" uuid, "order_id" uuid, "type" text NOT NULL, "status" text NOT NULL, "stops" jsonb NOT NULL, "km" double precision NOT NULL, "fare_minor" integer NOT NULL, "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "scheduled_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "planned_end_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "arrive_by" text, "moved_from" TIMESTAMP(3) WITH TIME ZONE, "is_make_up" boolean NOT NULL DEFAULT false, "search_from" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "search_until" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "is_urgent" boolean NOT NULL DEFAULT false, "promised_at" TIMESTAMP(3) WITH TIME ZONE, "running_late_at" TIMESTAMP(3) WITH TIME ZONE, "position" jsonb, "eta_at" TIMESTAMP(3) WITH TIME ZONE, "signal_lost" boolean NOT NULL DEFAULT false, "ended_at" TIMESTAMP(3) WITH TIME ZONE, "cancelled_by" text, "cancel_reason" text, "cancel_fee_minor" integer NOT NULL DEFAULT '0', CONSTRAINT "one_ride_at_a_time_for_a_driver" EXCLUDE USING gist (driver_id WITH =, tstzrange(scheduled_at, planned_end_at) WITH &&) WHERE (ended_at IS NULL AND driver_id IS NOT NULL) DEFERRABLE INITIALLY DEFERRED, CONSTRAINT "one_ride_at_a_time_for_a_child" EXCLUDE USING gist (child_id WITH =, tstzrange(scheduled_at, planned_end_at) WITH &&) WHERE (ended_at IS NULL AND child_id IS NOT NULL) DEFERRABLE INITIALLY DEFERRED, CONSTRAINT "PK_ca6f62fc1e999b139c7f28f07fd" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_60b60bd2700981fff78d05dd03" ON "rides"  ("package_id")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_0e068569b41919fafb45ac42e6" ON "rides"  ("status", "search_from") WHERE ended_at IS NULL`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_28dc033f8f862a58dfb882c1d7" ON "rides"  ("parent_id") WHERE ended_at IS NULL`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_bdacc63441568f260bbe29c2f4" ON "rides"  ("child_id", "scheduled_at", "id")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_5d89feffb667c301f2ae8a1439" ON "rides"  ("driver_id", "scheduled_at", "id")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_fed14ad4b7f1c534b70324d38f" ON "rides"  ("parent_id", "scheduled_at", "id")`,
    );
    await queryRunner.query(
      `CREATE TABLE "ride_events" ("id" BIGSERIAL NOT NULL, "ride_id" uuid NOT NULL, "status" text NOT NULL, "actor_role" text NOT NULL, "actor_id" uuid, "at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "note" text, CONSTRAINT "PK_a408fbed7f187bf7e160bf19155" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_578f8f74d64f852f842bdb4d45" ON "ride_events"  ("ride_id")`,
    );
    await queryRunner.query(
      `ALTER TABLE "alerts" ADD CONSTRAINT "FK_01b90671fa03b181c349bc83e03" FOREIGN KEY ("agent_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "files" ADD CONSTRAINT "FK_4bc1db1f4f34ec9415acd88afdb" FOREIGN KEY ("owner_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "places" ADD CONSTRAINT "FK_5e271f7be6853c77c9effaa4349" FOREIGN KEY ("owner_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "children" ADD CONSTRAINT "FK_e7f4185179e59c184d4ad363040" FOREIGN KEY ("parent_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "children" ADD CONSTRAINT "FK_276e3fe59668c6d4c0f6e66bdbe" FOREIGN KEY ("school_place_id") REFERENCES "places"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "children" ADD CONSTRAINT "FK_ed048e9ce44644fbd9cbecbb9b0" FOREIGN KEY ("photo_file_id") REFERENCES "files"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "drivers" ADD CONSTRAINT "FK_92ab3fb69e566d3eb0cae896047" FOREIGN KEY ("id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "drivers" ADD CONSTRAINT "FK_702bdb0243543e5c056c48a7ec3" FOREIGN KEY ("photo_file_id") REFERENCES "files"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "drivers" ADD CONSTRAINT "FK_df48d67456c827707825ac7a5a4" FOREIGN KEY ("licence_file_id") REFERENCES "files"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "drivers" ADD CONSTRAINT "FK_8ac5f4b136cd725e085a26b5139" FOREIGN KEY ("registration_file_id") REFERENCES "files"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "muted_kinds" ADD CONSTRAINT "FK_c92b0fe9add27c3dca9babecb1b" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "notifications" ADD CONSTRAINT "FK_9a8a82462cab47c73d25f49261f" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "payments" ADD CONSTRAINT "FK_adc5c26c01e062c1553d7e1e5cc" FOREIGN KEY ("parent_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "refunds" ADD CONSTRAINT "FK_7f48aa5d56c42aeb495db016683" FOREIGN KEY ("payment_id") REFERENCES "payments"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "refunds" ADD CONSTRAINT "FK_052f389d3efbc4cf3e28e9ad063" FOREIGN KEY ("agent_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "rides" ADD CONSTRAINT "FK_2b9d987097612ca46605a10a6bf" FOREIGN KEY ("child_id") REFERENCES "children"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "rides" ADD CONSTRAINT "FK_fb13184768dea9734b022874c6f" FOREIGN KEY ("driver_id") REFERENCES "drivers"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "rides" ADD CONSTRAINT "FK_97f16b0d9acceb7edbed90f2f3e" FOREIGN KEY ("parent_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "rides" ADD CONSTRAINT "FK_8622df6c13afdfced87a05b4b92" FOREIGN KEY ("order_id") REFERENCES "payments"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "ride_events" ADD CONSTRAINT "FK_578f8f74d64f852f842bdb4d453" FOREIGN KEY ("ride_id") REFERENCES "rides"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `ALTER TABLE "ride_events" DROP CONSTRAINT "FK_578f8f74d64f852f842bdb4d453"`,
    );
    await queryRunner.query(`ALTER TABLE "rides" DROP CONSTRAINT "FK_8622df6c13afdfced87a05b4b92"`);
    await queryRunner.query(`ALTER TABLE "rides" DROP CONSTRAINT "FK_97f16b0d9acceb7edbed90f2f3e"`);
    await queryRunner.query(`ALTER TABLE "rides" DROP CONSTRAINT "FK_fb13184768dea9734b022874c6f"`);
    await queryRunner.query(`ALTER TABLE "rides" DROP CONSTRAINT "FK_2b9d987097612ca46605a10a6bf"`);
    await queryRunner.query(
      `ALTER TABLE "refunds" DROP CONSTRAINT "FK_052f389d3efbc4cf3e28e9ad063"`,
    );
    await queryRunner.query(
      `ALTER TABLE "refunds" DROP CONSTRAINT "FK_7f48aa5d56c42aeb495db016683"`,
    );
    await queryRunner.query(
      `ALTER TABLE "payments" DROP CONSTRAINT "FK_adc5c26c01e062c1553d7e1e5cc"`,
    );
    await queryRunner.query(
      `ALTER TABLE "notifications" DROP CONSTRAINT "FK_9a8a82462cab47c73d25f49261f"`,
    );
    await queryRunner.query(
      `ALTER TABLE "muted_kinds" DROP CONSTRAINT "FK_c92b0fe9add27c3dca9babecb1b"`,
    );
    await queryRunner.query(
      `ALTER TABLE "drivers" DROP CONSTRAINT "FK_8ac5f4b136cd725e085a26b5139"`,
    );
    await queryRunner.query(
      `ALTER TABLE "drivers" DROP CONSTRAINT "FK_df48d67456c827707825ac7a5a4"`,
    );
    await queryRunner.query(
      `ALTER TABLE "drivers" DROP CONSTRAINT "FK_702bdb0243543e5c056c48a7ec3"`,
    );
    await queryRunner.query(
      `ALTER TABLE "drivers" DROP CONSTRAINT "FK_92ab3fb69e566d3eb0cae896047"`,
    );
    await queryRunner.query(
      `ALTER TABLE "children" DROP CONSTRAINT "FK_ed048e9ce44644fbd9cbecbb9b0"`,
    );
    await queryRunner.query(
      `ALTER TABLE "children" DROP CONSTRAINT "FK_276e3fe59668c6d4c0f6e66bdbe"`,
    );
    await queryRunner.query(
      `ALTER TABLE "children" DROP CONSTRAINT "FK_e7f4185179e59c184d4ad363040"`,
    );
    await queryRunner.query(
      `ALTER TABLE "places" DROP CONSTRAINT "FK_5e271f7be6853c77c9effaa4349"`,
    );
    await queryRunner.query(`ALTER TABLE "files" DROP CONSTRAINT "FK_4bc1db1f4f34ec9415acd88afdb"`);
    await queryRunner.query(
      `ALTER TABLE "alerts" DROP CONSTRAINT "FK_01b90671fa03b181c349bc83e03"`,
    );
    await queryRunner.query(`DROP INDEX "public"."IDX_578f8f74d64f852f842bdb4d45"`);
    await queryRunner.query(`DROP TABLE "ride_events"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_fed14ad4b7f1c534b70324d38f"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_5d89feffb667c301f2ae8a1439"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_bdacc63441568f260bbe29c2f4"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_28dc033f8f862a58dfb882c1d7"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_0e068569b41919fafb45ac42e6"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_60b60bd2700981fff78d05dd03"`);
    await queryRunner.query(`DROP TABLE "rides"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_8ee36327e675c046ba33467784"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_7f48aa5d56c42aeb495db01668"`);
    await queryRunner.query(`DROP TABLE "refunds"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_049cbf9d514c471f2f1d1f5b39"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_2d5b0d1d593ced169c1ac99d63"`);
    await queryRunner.query(`DROP TABLE "payments"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_9598f06808f0f60f995bdc3302"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_b8c67e3d00b29d81d24a76f126"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_47d4dc999f6c62a7918c8bd206"`);
    await queryRunner.query(`DROP TABLE "notifications"`);
    await queryRunner.query(`DROP TABLE "muted_kinds"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_1a5070fe4a94dcd07391924f27"`);
    await queryRunner.query(`DROP TABLE "drivers"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_ed048e9ce44644fbd9cbecbb9b"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_276e3fe59668c6d4c0f6e66bdb"`);
    await queryRunner.query(`DROP TABLE "children"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_5e271f7be6853c77c9effaa434"`);
    await queryRunner.query(`DROP TABLE "places"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_4bc1db1f4f34ec9415acd88afd"`);
    await queryRunner.query(`DROP TABLE "files"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_efa7075a2bd3daa7056cfd58b5"`);
    await queryRunner.query(`DROP TABLE "alerts"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_245139a46d790aa594934b0f1b"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_ace513fa30d485cfd25c11a9e4"`);
    await queryRunner.query(`DROP TABLE "users"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_47ff40415aabce091b0490119a"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_d6e751a65db618e96cfdcdc8d0"`);
    await queryRunner.query(`DROP TABLE "sign_in_codes"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_c7ffaabd1d19b55da4618231bd"`);
    await queryRunner.query(`DROP TABLE "sessions"`);
  }
}
