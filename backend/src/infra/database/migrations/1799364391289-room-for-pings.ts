import type { MigrationInterface, QueryRunner } from 'typeorm';

/** A ping rewrites a row of each table. If its page has room for that, no index is touched. */
export class RoomForPings1799364391289 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('ALTER TABLE rides SET (fillfactor = 70)');
    await queryRunner.query('ALTER TABLE tracks SET (fillfactor = 45)');
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('ALTER TABLE rides RESET (fillfactor)');
    await queryRunner.query('ALTER TABLE tracks RESET (fillfactor)');
  }
}
