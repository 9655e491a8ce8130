import type { MigrationInterface, QueryRunner } from 'typeorm';

export class RideFollows1799375277916 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`ALTER TABLE "rides" ADD "follows_ride_id" uuid`);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`ALTER TABLE "rides" DROP COLUMN "follows_ride_id"`);
  }
}
