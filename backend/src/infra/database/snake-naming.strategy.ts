import { DefaultNamingStrategy } from 'typeorm';

/** `scheduledAt` is the column `scheduled_at`, so that hand-written SQL needs no quotes. */
export class SnakeNamingStrategy extends DefaultNamingStrategy {
  override columnName(property: string): string {
    return property.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
  }
}
