import type { MigrationInterface, QueryRunner } from 'typeorm';

export class TravelTallies1799359796614 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `CREATE TABLE "travel_tallies" ("key" text NOT NULL, "seconds" double precision NOT NULL, "basis" double precision NOT NULL, "month" integer NOT NULL, CONSTRAINT "PK_071d534ebbe162fce06662ac62a" PRIMARY KEY ("key"))`,
    );
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`DROP TABLE "travel_tallies"`);
  }
}
