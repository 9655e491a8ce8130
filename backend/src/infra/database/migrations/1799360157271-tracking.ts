import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Tracking1799360157271 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `CREATE TABLE "share_links" ("id" uuid NOT NULL, "ride_id" uuid NOT NULL, "token_hash" text NOT NULL, "created_by" uuid NOT NULL, "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "revoked" boolean NOT NULL DEFAULT false, CONSTRAINT "UQ_9e5c29ce5b3cab482e85d7f8138" UNIQUE ("token_hash"), CONSTRAINT "PK_70320b79ecd8acab96419fcdd6d" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_dc3f8241aaac57b789c7c54e61" ON "share_links"  ("ride_id")`,
    );
    await queryRunner.query(
      `CREATE TABLE "pings" ("ride_id" uuid NOT NULL, "driver_id" uuid NOT NULL, "at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "lat" double precision NOT NULL, "lng" double precision NOT NULL, "heading" double precision, "speed_kph" double precision, "accuracy_m" double precision, CONSTRAINT "PK_382dbb3bde5fc52716605226216" PRIMARY KEY ("ride_id", "driver_id", "at"))`,
    );
    await queryRunner.query(`CREATE INDEX "IDX_adb223d690bc9b78b28fed3370" ON "pings"  ("at")`);
    await queryRunner.query(
      `CREATE TABLE "tracks" ("id" uuid NOT NULL, "route_id" uuid, "progress" json, "heard_at" TIMESTAMP(3) WITH TIME ZONE, "sent_notices" text array NOT NULL DEFAULT '{}', CONSTRAINT "PK_242a37ffc7870380f0e611986e8" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE TABLE "track_routes" ("ride_id" uuid NOT NULL, "route" json NOT NULL, CONSTRAINT "PK_86f468f0ae76f95f17f3f63544d" PRIMARY KEY ("ride_id"))`,
    );
    await queryRunner.query(
      `ALTER TABLE "share_links" ADD CONSTRAINT "FK_dc3f8241aaac57b789c7c54e61f" FOREIGN KEY ("ride_id") REFERENCES "rides"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "tracks" ADD CONSTRAINT "FK_242a37ffc7870380f0e611986e8" FOREIGN KEY ("id") REFERENCES "rides"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "track_routes" ADD CONSTRAINT "FK_86f468f0ae76f95f17f3f63544d" FOREIGN KEY ("ride_id") REFERENCES "tracks"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `ALTER TABLE "track_routes" DROP CONSTRAINT "FK_86f468f0ae76f95f17f3f63544d"`,
    );
    await queryRunner.query(
      `ALTER TABLE "tracks" DROP CONSTRAINT "FK_242a37ffc7870380f0e611986e8"`,
    );
    await queryRunner.query(
      `ALTER TABLE "share_links" DROP CONSTRAINT "FK_dc3f8241aaac57b789c7c54e61f"`,
    );
    await queryRunner.query(`DROP TABLE "track_routes"`);
    await queryRunner.query(`DROP TABLE "tracks"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_adb223d690bc9b78b28fed3370"`);
    await queryRunner.query(`DROP TABLE "pings"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_dc3f8241aaac57b789c7c54e61"`);
    await queryRunner.query(`DROP TABLE "share_links"`);
  }
}
