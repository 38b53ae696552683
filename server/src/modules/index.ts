import type { Module } from '../module';
import { accountsModule } from './accounts/routes';
import { categoriesModule } from './categories/routes';
import { chatModule } from './chat/routes';
import { inboxModule } from './inbox/routes';
import { jobsModule } from './jobs/routes';
import { magazinesModule } from './magazines/routes';
import { materialsModule } from './materials/routes';
import { mediaModule } from './media/routes';
import { searchModule } from './search/routes';
import { submissionsModule } from './submissions/routes';
import { videosModule } from './videos/routes';
import { systemModule } from './system/routes';

// prettier-ignore
export const modules: Module[] = [
  systemModule,
  accountsModule,
  mediaModule,
  inboxModule,
  chatModule,
  categoriesModule,
  submissionsModule,
  searchModule,
  materialsModule,
  videosModule,
  magazinesModule,
  jobsModule,
];
