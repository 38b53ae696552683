import type { Module } from '../module';
import { accountsModule } from './accounts/routes';
import { systemModule } from './system/routes';

// prettier-ignore
export const modules: Module[] = [
  systemModule,
  accountsModule,
];
