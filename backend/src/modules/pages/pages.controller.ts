import { readFile } from 'node:fs/promises';
import { extname, join } from 'node:path';
import { Controller, Get, Param, Req, Res } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import type { Request, Response } from 'express';
import { Allow } from '../../common/access/allow.decorator.ts';
import { notFound, unavailable } from '../../common/errors/api.error.ts';
import { Config } from '../../config/config.ts';
import { pagePolicy } from './page-policy.ts';

const NOT_BUILT = "The web pages haven't been built. Run npm run build -w @homebell/web.";
const ASSET_NAME = /^[\w-]+(\.[\w-]+)+$/;
/** An asset's name holds a hash of its content. */
const CACHE_FOR_GOOD = 'public, max-age=31536000, immutable';

/** The pages hold no data. They read it through the API, with a sign-in or a share token. */
@Controller()
@Allow('anyone')
@ApiExcludeController()
export class PagesController {
  constructor(private readonly config: Config) {}

  @Get(['console', 'console/:queue', 'console/:queue/:id'])
  console(@Res() response: Response): Promise<void> {
    return this.sendPage(response, 'console.html');
  }

  @Get('share/:token')
  share(@Res() response: Response): Promise<void> {
    return this.sendPage(response, 'share.html');
  }

  /** The build leaves a gzipped twin beside each asset. */
  @Get('assets/:name')
  async asset(@Param('name') name: string, @Req() request: Request, @Res() response: Response) {
    const isGzipped = request.acceptsEncodings('gzip', 'identity') === 'gzip';
    const bytes =
      ASSET_NAME.test(name) && (await this.read('assets', isGzipped ? `${name}.gz` : name));
    if (!bytes) throw notFound('file');

    if (isGzipped) response.set('content-encoding', 'gzip');
    response.set('cache-control', CACHE_FOR_GOOD).vary('accept-encoding');
    response.type(extname(name)).send(bytes);
  }

  private async sendPage(response: Response, name: string): Promise<void> {
    const html = await this.read(name);
    if (!html) throw unavailable(NOT_BUILT);
    response.set('content-security-policy', pagePolicy(this.config.publicUrl));
    response.set('x-robots-tag', 'noindex').type('html').send(html);
  }

  private read(...path: string[]): Promise<Buffer | null> {
    return readFile(join(this.config.webDir, ...path)).catch(() => null);
  }
}
