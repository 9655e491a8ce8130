import { type DynamicModule, Module, type Type } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import type { Config } from './config/config.ts';
import { databaseOptions, openDatabase } from './infra/database/open-database.ts';
import type { Gateways } from './infra/gateways.ts';
import { InfraModule } from './infra/infra.module.ts';
import * as features from './modules/index.ts';

@Module({})
export class AppModule {
  static forRoot(config: Config, gateways: Gateways, additions: Type[]): DynamicModule {
    const database = TypeOrmModule.forRootAsync({
      useFactory: () => ({ ...databaseOptions(config.databaseUrl), toRetry: () => false }),
      dataSourceFactory: () => openDatabase(config.databaseUrl),
    });
    const infra = InfraModule.forRoot(config, gateways);
    return {
      module: AppModule,
      imports: [database, infra, ...Object.values(features), ...additions],
    };
  }
}
