import {
  employerRoutes,
  type idParams,
  jobRoutes,
  materialRoutes,
  productRoutes,
  type Route,
  type SubmissionKind,
  type Submitted,
  videoRoutes,
} from '@pargar/contract';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import type { AppNavigation } from '../../navigation/routes';
import { employerStrings } from '../../strings/hiring';
import { jobStrings } from '../../strings/jobs';
import { materialStrings, videoStrings } from '../../strings/library';
import { productStrings } from '../../strings/store';
import type { Hue } from '../../theme';
import type { IconName } from '../common';
import { EmployerDetails } from '../jobs/EmployerDetails';
import { JobDetails } from '../jobs/JobDetails';
import { MaterialDetails } from '../library/MaterialDetails';
import { ReadOrDownload } from '../library/ReadOrDownload';
import { VideoDetails } from '../library/VideoDetails';
import { ProductDetails } from '../store/ProductDetails';

/** A route that reads one item by its id. */
export type ItemRoute<Item> = Pick<Route, 'method' | 'path' | 'access'> & {
  params: typeof idParams;
  reply: z.ZodType<Item>;
};

export interface KindRow<Item extends Submitted = Submitted> {
  kind: SubmissionKind;
  /** A kind without an `invitation` is not offered on the Submit screen. */
  words: { name: string; invitation?: string; rejectReasons: readonly string[] };
  icon: IconName;
  hue: Hue;
  open(navigation: AppNavigation, id: string): void;
  /** Without an `id`, for a new item. */
  openForm(navigation: AppNavigation, id?: string): void;
  route: ItemRoute<Item>;
  /** All that a moderator must see before deciding. */
  preview(item: Item): ReactNode;
}

const row = <Item extends Submitted>(given: KindRow<Item>): KindRow => given;

/** Drives the Submit screen, My submissions and the review queue. */
export const kindRows: KindRow[] = [
  row({
    kind: 'material',
    words: materialStrings,
    icon: 'document-text-outline',
    hue: 'blue',
    open: (navigation, id) => navigation.navigate('Material', { id }),
    openForm: (navigation, id) => navigation.navigate('MaterialForm', { id }),
    route: materialRoutes.get,
    preview: (material) => (
      <MaterialDetails material={material}>
        <ReadOrDownload item={material} itemType="material" quiet />
      </MaterialDetails>
    ),
  }),
  row({
    kind: 'product',
    words: productStrings,
    icon: 'storefront-outline',
    hue: 'violet',
    open: (navigation, id) => navigation.navigate('Product', { id }),
    openForm: (navigation, id) => navigation.navigate('ProductForm', { id }),
    route: productRoutes.get,
    preview: (product) => <ProductDetails product={product} />,
  }),
  row({
    kind: 'video',
    words: videoStrings,
    icon: 'videocam-outline',
    hue: 'orange',
    open: (navigation, id) => navigation.navigate('Video', { id }),
    openForm: (navigation, id) => navigation.navigate('VideoForm', { id }),
    route: videoRoutes.get,
    preview: (video) => <VideoDetails video={video} />,
  }),
  row({
    kind: 'job',
    words: jobStrings,
    icon: 'briefcase-outline',
    hue: 'emerald',
    open: (navigation, id) => navigation.navigate('Job', { id }),
    openForm: (navigation, id) => navigation.navigate('JobForm', { id }),
    route: jobRoutes.get,
    preview: (job) => <JobDetails job={job} />,
  }),
  row({
    kind: 'employer',
    words: employerStrings,
    icon: 'business-outline',
    hue: 'emerald',
    open: (navigation, id) => navigation.navigate('Employer', { id }),
    openForm: (navigation, id) => navigation.navigate('EmployerForm', { id }),
    route: employerRoutes.get,
    preview: (employer) => <EmployerDetails employer={employer} />,
  }),
];

/** Nothing for a kind that a newer server has and this app lacks. */
export const kindRowOf = (kind: SubmissionKind): KindRow | undefined =>
  kindRows.find((each) => each.kind === kind);
