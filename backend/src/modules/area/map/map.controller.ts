import { readdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { Controller, Get, Param, Res } from '@nestjs/common';
import type { Response } from 'express';
import { Allow } from '../../../common/access/allow.decorator.ts';
import { notFound } from '../../../common/errors/api.error.ts';
import { Config } from '../../../config/config.ts';
import { GLYPHS_DIR, MAP_DIR, TILES_FILE } from './map-files.ts';

/** The map for the web pages. It is public data, and a share link's viewer has no account. */
@Controller('map')
export class MapController {
  private readonly root: string;
  private files?: string[];

  constructor(config: Config) {
    this.root = resolve(config.areaDir, MAP_DIR);
  }

  @Get(TILES_FILE)
  @Allow('anyone')
  readTiles(@Res() response: Response): Promise<void> {
    return this.send(TILES_FILE, response);
  }

  @Get(`${GLYPHS_DIR}/:font/:range`)
  @Allow('anyone')
  readGlyphs(
    @Param('font') font: string,
    @Param('range') range: string,
    @Res() response: Response,
  ): Promise<void> {
    return this.send(join(GLYPHS_DIR, font, range), response);
  }

  private async send(file: string, response: Response): Promise<void> {
    this.files ??= readdirSync(this.root, { recursive: true, encoding: 'utf8' });
    if (!this.files.includes(file)) throw notFound('part of the map');
    response.set({ 'access-control-allow-origin': '*', 'cache-control': 'no-cache' });
    const error = await new Promise<Error | undefined>((done) =>
      response.sendFile(file, { root: this.root }, done),
    );
    if (!error || response.headersSent || response.destroyed) return;
    response.type('json');
    throw error;
  }
}
