import type { MigrationInterface, QueryRunner } from 'typeorm';

export class SosPositions1799361582822 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `CREATE INDEX "IDX_5c8bda74388ac8c45b38d4a395" ON "sos_events"  ("received_at") WHERE phone_position IS NOT NULL OR car_position IS NOT NULL`,
    );
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`DROP INDEX "public"."IDX_5c8bda74388ac8c45b38d4a395"`);
  }
}
