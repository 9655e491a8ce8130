import type { MigrationInterface, QueryRunner } from 'typeorm';

export class SosAndChat1799359915013 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `CREATE TABLE "chat_messages" ("id" uuid NOT NULL, "ride_id" uuid, "owner_id" uuid NOT NULL, "author_id" uuid NOT NULL, "author_role" text NOT NULL, "recipient_id" uuid, "text" text NOT NULL, "sent_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "notice_due_at" TIMESTAMP(3) WITH TIME ZONE, CONSTRAINT "PK_40c55ee0e571e268b0d3cd37d10" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_c43369715d0fbd55b30cbf5d0d" ON "chat_messages"  ("ride_id")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_3a6820eb6d64a47eacbcbe8cb4" ON "chat_messages"  ("notice_due_at") WHERE notice_due_at IS NOT NULL`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_bf292226762451bab795dcd3bd" ON "chat_messages"  ("owner_id", "ride_id", "sent_at", "id")`,
    );
    await queryRunner.query(
      `CREATE TABLE "tickets" ("id" uuid NOT NULL, "status" text NOT NULL, "since" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "last_text" text NOT NULL, CONSTRAINT "PK_343bc942ae261cf7a1377f48fd0" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_a20ede2b5c1446eb7c80c278c2" ON "tickets"  ("status", "since", "id")`,
    );
    await queryRunner.query(
      `CREATE TABLE "sos_events" ("id" uuid NOT NULL, "ride_id" uuid, "raised_by" uuid NOT NULL, "phone_position" jsonb, "car_position" jsonb, "at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "received_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "escalated_at" TIMESTAMP(3) WITH TIME ZONE, "status" text NOT NULL DEFAULT 'open', "agent_id" uuid, CONSTRAINT "PK_a056474ff3a26241eaeff3575c2" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_d822a2d277cd62a9600794302c" ON "sos_events"  ("ride_id")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_cddd0523732758e4b0991e7c68" ON "sos_events"  ("raised_by")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_11bd944a85947d0dbd10b45469" ON "sos_events"  ("status", "received_at", "id")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_65dccd1113a448a263e5ab4c65" ON "sos_events"  ("received_at", "id")`,
    );
    await queryRunner.query(
      `CREATE TABLE "sos_texts" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "sos_id" uuid NOT NULL, "agent_id" uuid NOT NULL, CONSTRAINT "PK_3feae3189fcad2a0176b114acd4" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `ALTER TABLE "chat_messages" ADD CONSTRAINT "FK_c43369715d0fbd55b30cbf5d0de" FOREIGN KEY ("ride_id") REFERENCES "rides"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "chat_messages" ADD CONSTRAINT "FK_52350a8455a0a9b7df4bf85241e" FOREIGN KEY ("owner_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "chat_messages" ADD CONSTRAINT "FK_85a3fc9253b9b06d74fec69241d" FOREIGN KEY ("author_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "chat_messages" ADD CONSTRAINT "FK_23e609627f9d3e48e61f35924aa" FOREIGN KEY ("recipient_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "tickets" ADD CONSTRAINT "FK_343bc942ae261cf7a1377f48fd0" FOREIGN KEY ("id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "sos_events" ADD CONSTRAINT "FK_cddd0523732758e4b0991e7c680" FOREIGN KEY ("raised_by") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "sos_events" ADD CONSTRAINT "FK_d822a2d277cd62a9600794302c8" FOREIGN KEY ("ride_id") REFERENCES "rides"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "sos_events" ADD CONSTRAINT "FK_46c2f9edc40924b57b25291f4c1" FOREIGN KEY ("agent_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "sos_texts" ADD CONSTRAINT "FK_14a63a1e64955f94eefdbb368b6" FOREIGN KEY ("sos_id") REFERENCES "sos_events"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "sos_texts" ADD CONSTRAINT "FK_b97be2cd88500aeb80b017421ea" FOREIGN KEY ("agent_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `ALTER TABLE "sos_texts" DROP CONSTRAINT "FK_b97be2cd88500aeb80b017421ea"`,
    );
    await queryRunner.query(
      `ALTER TABLE "sos_texts" DROP CONSTRAINT "FK_14a63a1e64955f94eefdbb368b6"`,
    );
    await queryRunner.query(
      `ALTER TABLE "sos_events" DROP CONSTRAINT "FK_46c2f9edc40924b57b25291f4c1"`,
    );
    await queryRunner.query(
      `ALTER TABLE "sos_events" DROP CONSTRAINT "FK_d822a2d277cd62a9600794302c8"`,
    );
    await queryRunner.query(
      `ALTER TABLE "sos_events" DROP CONSTRAINT "FK_cddd0523732758e4b0991e7c680"`,
    );
    await queryRunner.query(
      `ALTER TABLE "tickets" DROP CONSTRAINT "FK_343bc942ae261cf7a1377f48fd0"`,
    );
    await queryRunner.query(
      `ALTER TABLE "chat_messages" DROP CONSTRAINT "FK_23e609627f9d3e48e61f35924aa"`,
    );
    await queryRunner.query(
      `ALTER TABLE "chat_messages" DROP CONSTRAINT "FK_85a3fc9253b9b06d74fec69241d"`,
    );
    await queryRunner.query(
      `ALTER TABLE "chat_messages" DROP CONSTRAINT "FK_52350a8455a0a9b7df4bf85241e"`,
    );
    await queryRunner.query(
      `ALTER TABLE "chat_messages" DROP CONSTRAINT "FK_c43369715d0fbd55b30cbf5d0de"`,
    );
    await queryRunner.query(`DROP TABLE "sos_texts"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_65dccd1113a448a263e5ab4c65"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_11bd944a85947d0dbd10b45469"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_cddd0523732758e4b0991e7c68"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_d822a2d277cd62a9600794302c"`);
    await queryRunner.query(`DROP TABLE "sos_events"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_a20ede2b5c1446eb7c80c278c2"`);
    await queryRunner.query(`DROP TABLE "tickets"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_bf292226762451bab795dcd3bd"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_3a6820eb6d64a47eacbcbe8cb4"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_c43369715d0fbd55b30cbf5d0d"`);
    await queryRunner.query(`DROP TABLE "chat_messages"`);
  }
}
