import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Prepaid1799359804639 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `CREATE TABLE "push_tokens" ("token" text NOT NULL, "platform" text NOT NULL, "user_id" uuid NOT NULL, "session_id" uuid NOT NULL, CONSTRAINT "UQ_f7be67fc9d2c4a56d72ee42d81b" UNIQUE ("session_id"), CONSTRAINT "PK_869b4a9ba2c9e030aafc4b7dc7a" PRIMARY KEY ("token"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_94c371aff70dedeb89dae39f44" ON "push_tokens"  ("user_id")`,
    );
    await queryRunner.query(
      `CREATE TABLE "balance_entries" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "serial" SERIAL NOT NULL, "parent_id" uuid NOT NULL, "kind" text NOT NULL, "amount_minor" integer NOT NULL, "balance_minor" integer NOT NULL, "order_id" uuid, "agent_id" uuid, "at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "confirm_at" TIMESTAMP(3) WITH TIME ZONE, CONSTRAINT "balance_never_negative" CHECK (balance_minor >= 0), CONSTRAINT "PK_048c08cbd9ace901924a3f794ce" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_7830aa2a80807ced9ca7a3c6af" ON "balance_entries"  ("confirm_at") WHERE confirm_at IS NOT NULL`,
    );
    await queryRunner.query(
      `CREATE UNIQUE INDEX "IDX_41ce2a83bb6d0f9594bdf4493d" ON "balance_entries"  ("order_id") WHERE kind = 'purchase'`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_aa075deea9fb5875819a900bc3" ON "balance_entries"  ("parent_id", "serial")`,
    );
    await queryRunner.query(
      `ALTER TABLE "push_tokens" ADD CONSTRAINT "FK_f7be67fc9d2c4a56d72ee42d81b" FOREIGN KEY ("session_id") REFERENCES "sessions"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "balance_entries" ADD CONSTRAINT "FK_a38a9d0b636ac4a182f400319e0" FOREIGN KEY ("agent_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "balance_entries" ADD CONSTRAINT "FK_d85a735d7602d35d0183fb8c85a" FOREIGN KEY ("parent_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `ALTER TABLE "balance_entries" DROP CONSTRAINT "FK_d85a735d7602d35d0183fb8c85a"`,
    );
    await queryRunner.query(
      `ALTER TABLE "balance_entries" DROP CONSTRAINT "FK_a38a9d0b636ac4a182f400319e0"`,
    );
    await queryRunner.query(
      `ALTER TABLE "push_tokens" DROP CONSTRAINT "FK_f7be67fc9d2c4a56d72ee42d81b"`,
    );
    await queryRunner.query(`DROP INDEX "public"."IDX_aa075deea9fb5875819a900bc3"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_41ce2a83bb6d0f9594bdf4493d"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_7830aa2a80807ced9ca7a3c6af"`);
    await queryRunner.query(`DROP TABLE "balance_entries"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_94c371aff70dedeb89dae39f44"`);
    await queryRunner.query(`DROP TABLE "push_tokens"`);
  }
}
