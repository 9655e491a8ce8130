import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Addresses1799359768643 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `CREATE TABLE "addresses" ("id" integer NOT NULL, "kind" text NOT NULL, "label" text NOT NULL, "address_text" text NOT NULL, "keywords" text NOT NULL, "lat" double precision NOT NULL, "lng" double precision NOT NULL, "label_words" tsvector NOT NULL, "all_words" tsvector NOT NULL, CONSTRAINT "PK_745d8f43d3af10ab8247465e450" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_d6a0d226d0f801ff8a7cf111cf" ON "addresses" USING gin ("label_words")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_27c4da2844d5755a19254358df" ON "addresses" USING gin ("all_words")`,
    );
    await queryRunner.query(
      `CREATE TABLE "address_editions" ("digest" text NOT NULL, CONSTRAINT "PK_d4c35d5d459c1b094536aa6535f" PRIMARY KEY ("digest"))`,
    );
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`DROP TABLE "address_editions"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_27c4da2844d5755a19254358df"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_d6a0d226d0f801ff8a7cf111cf"`);
    await queryRunner.query(`DROP TABLE "addresses"`);
  }
}
