import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Support1799360257358 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `CREATE TABLE "agent_actions" ("id" BIGSERIAL NOT NULL, "agent_id" uuid NOT NULL, "kind" text NOT NULL, "subject_id" uuid NOT NULL, "about_user_id" uuid, "note" text, "at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, CONSTRAINT "PK_0cff9bcbdc6e9555059903a3f10" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_127a57983adf2dc896b9d61610" ON "agent_actions"  ("subject_id")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_e67ae25e5dd25c20622298c329" ON "agent_actions"  ("about_user_id")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_1b49cb54428bce4e6dee56a648" ON "alerts"  ("raised_at", "id") WHERE closed_at IS NOT NULL`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_6762991e71eda98fde89426b4d" ON "alerts"  ("raised_at", "id") WHERE closed_at IS NULL`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_078509812747da9571a3463125" ON "payments"  ("created_at", "id") WHERE paid_at IS NOT NULL`,
    );
    await queryRunner.query(
      `ALTER TABLE "agent_actions" ADD CONSTRAINT "FK_f0aa956b353aff59dee9051a160" FOREIGN KEY ("agent_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "agent_actions" ADD CONSTRAINT "FK_e67ae25e5dd25c20622298c3299" FOREIGN KEY ("about_user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `ALTER TABLE "agent_actions" DROP CONSTRAINT "FK_e67ae25e5dd25c20622298c3299"`,
    );
    await queryRunner.query(
      `ALTER TABLE "agent_actions" DROP CONSTRAINT "FK_f0aa956b353aff59dee9051a160"`,
    );
    await queryRunner.query(`DROP INDEX "public"."IDX_078509812747da9571a3463125"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_6762991e71eda98fde89426b4d"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_1b49cb54428bce4e6dee56a648"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_e67ae25e5dd25c20622298c329"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_127a57983adf2dc896b9d61610"`);
    await queryRunner.query(`DROP TABLE "agent_actions"`);
  }
}
