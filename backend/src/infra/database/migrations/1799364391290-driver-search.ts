import type { MigrationInterface, QueryRunner } from 'typeorm';

/** `folded` is a text without its letter case, accents, spaces, hyphens and apostrophes. */
export class DriverSearch1799364391290 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(String.raw`
      CREATE EXTENSION IF NOT EXISTS pg_trgm;
      CREATE FUNCTION folded(text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE AS
        $$ SELECT regexp_replace(lower(normalize($1, NFD)), '[\u0300-\u036f\s''’-]', '', 'g') $$;
      CREATE INDEX drivers_by_name ON users USING gin (folded(name) gin_trgm_ops)
        WITH (fastupdate = off) WHERE role = 'driver';
      CREATE INDEX drivers_by_plate ON drivers USING gin (folded(vehicle ->> 'plate') gin_trgm_ops)
        WITH (fastupdate = off)`);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP FUNCTION folded CASCADE; DROP EXTENSION pg_trgm');
  }
}
