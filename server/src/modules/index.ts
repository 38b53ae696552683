import type { Module } from '../module';
import { accountsModule } from './accounts/routes';
import { categoriesModule } from './categories/routes';
import { chatModule } from './chat/routes';
import { erasureModule } from './erasure/routes';
import { groupsModule } from './groups/routes';
import { homeModule } from './home/routes';
import { inboxModule } from './inbox/routes';
import { jobsModule } from './jobs/routes';
import { magazinesModule } from './magazines/routes';
import { materialsModule } from './materials/routes';
import { mediaModule } from './media/routes';
import { moderationModule } from './moderation/routes';
import { ordersModule } from './orders/routes';
import { peopleModule } from './people/routes';
import { postsModule } from './posts/routes';
import { productsModule } from './products/routes';
import { reportsModule } from './reports/routes';
import { searchModule } from './search/routes';
import { servicesModule } from './services/routes';
import { sharingModule } from './sharing/routes';
import { submissionsModule } from './submissions/routes';
import { suggestionsModule } from './suggestions/routes';
import { systemModule } from './system/routes';
import { videosModule } from './videos/routes';

/** Each comes after those that it builds on, since an erasure goes through them backwards. */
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
  reportsModule,
  sharingModule,
  moderationModule,
  suggestionsModule,
  erasureModule,
  materialsModule,
  videosModule,
  magazinesModule,
  jobsModule,
  productsModule,
  ordersModule,
  servicesModule,
  peopleModule,
  postsModule,
  groupsModule,
  homeModule,
];
