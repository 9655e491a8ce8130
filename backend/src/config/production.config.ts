import { isIP } from 'node:net';
import { Transform } from 'class-transformer';
import { IsString, IsUrl, Matches, ValidateBy, ValidateIf } from 'class-validator';
import { Config } from './config.ts';

const GatewayUrl = () =>
  IsUrl({
    require_protocol: true,
    require_tld: false,
    allow_underscores: true,
    disallow_auth: true,
    protocols: ['http', 'https'],
  });

function isSubnet(text: string): boolean {
  const [address = '', bits = '0'] = text.split('/');
  const version = isIP(address);
  return version !== 0 && /^\d+$/.test(bits) && Number(bits) <= (version === 4 ? 32 : 128);
}

const Subnets = () =>
  ValidateBy(
    { name: 'subnet', validator: { validate: isSubnet } },
    { each: true, message: '$property must list addresses or ranges, such as 10.0.0.0/24' },
  );

/** Without a proxy, the server must serve TLS itself. */
const servesTls = (config: ProductionConfig) =>
  config.trustedProxies.length === 0 || Boolean(config.tlsCertFile ?? config.tlsKeyFile);

/** What the real gateways and a public address add to the settings. */
export class ProductionConfig extends Config {
  @Matches(/^https:\/\/[\w.-]+(:\d+)?\/?$/, {
    message: '$property must be an https address with no path',
  })
  declare publicUrl: string;

  @GatewayUrl()
  kannelUrl!: string;

  @IsString()
  kannelUsername!: string;

  @IsString()
  kannelPassword!: string;

  @IsString()
  smsSender: string = 'Homebell';

  @GatewayUrl()
  gorushUrl!: string;

  /** Apple delivers a push only to the app that it names. */
  @IsString()
  iosBundleId!: string;

  @Transform(({ value }) => String(value).split(/[\s,]+/))
  @Subnets()
  trustedProxies: string[] = [];

  @ValidateIf(servesTls)
  @IsString()
  tlsCertFile?: string;

  @ValidateIf(servesTls)
  @IsString()
  tlsKeyFile?: string;
}
