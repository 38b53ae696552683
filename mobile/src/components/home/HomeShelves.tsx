import { type Home, jobsWithin } from '@pargar/contract';
import { memo, type ReactElement, useDeferredValue } from 'react';
import { usePreferences } from '../../hooks/useStore';
import { useAppNavigation } from '../../navigation/routes';
import type { LibrarySegment } from '../../navigation/routes/shell';
import { homeStrings as words } from '../../strings/home';
import { EmptyState, Rail, SectionTitle } from '../common';
import { JobCard } from '../jobs/JobCard';
import { useOpenJobs } from '../jobs/useOpenJobs';
import { MagazineCard } from '../library/MagazineCard';
import { MaterialCard } from '../library/MaterialCard';
import { VideoCard } from '../library/VideoCard';
import { ProductCard } from '../store/ProductCard';

const COVER_WIDTH = 124;
const PRODUCT_WIDTH = 150;

interface ShelfProps {
  title: string;
  onAll: () => void;
  rail?: boolean;
  cards: ReactElement[];
}

function Shelf({ title, onAll, rail, cards }: ShelfProps): ReactElement {
  return (
    <>
      <SectionTitle title={title} action={{ label: words.all, onPress: onAll }} />
      {rail ? <Rail>{cards}</Rail> : cards}
    </>
  );
}

type Listed = Home['jobs' | 'materials'][number];

const cardOf = (item: Listed): ReactElement =>
  'employer' in item ? <JobCard key={item.id} job={item} /> : <MaterialCard key={item.id} material={item} />;

const publishedMs = (item: Listed): number => Date.parse(item.publishedAt ?? '');

/** What is new in the user's field, then in every section. */
export const HomeShelves = memo(function HomeShelves({ home }: { home: Home }): ReactElement {
  const navigation = useAppNavigation();
  const openJobs = useOpenJobs();
  const { field } = usePreferences();
  // Only the first shelf is in sight at start-up, so the first frame does not wait for the others.
  const shown = useDeferredValue(Infinity, 1);
  const library = (segment: LibrarySegment) => () =>
    navigation.navigate('Tabs', { screen: 'Library', params: { segment } });
  const { fieldJobs, fieldMaterials, videos, magazines, products } = home;
  const newest = [...home.materials, ...home.jobs].sort((a, b) => publishedMs(b) - publishedMs(a));

  if ([fieldJobs, fieldMaterials, newest, videos, magazines, products].every((items) => items.length === 0)) {
    const action = { label: words.emptyAction, onPress: () => navigation.navigate('Submit') };
    return (
      <EmptyState icon="sparkles-outline" title={words.emptyTitle} hint={words.emptyHint} action={action} />
    );
  }
  const shelves: ShelfProps[] = [
    { title: words.fieldJobs, onAll: () => openJobs(jobsWithin({ field })), cards: fieldJobs.map(cardOf) },
    { title: words.fieldMaterials, onAll: library('materials'), cards: fieldMaterials.map(cardOf) },
    {
      title: words.newest,
      onAll: newest[0] === home.jobs[0] ? () => openJobs() : library('materials'),
      cards: newest.map(cardOf),
    },
    {
      rail: true,
      title: words.magazines,
      onAll: library('magazines'),
      cards: magazines.map((issue) => <MagazineCard key={issue.id} issue={issue} width={COVER_WIDTH} />),
    },
    {
      title: words.videos,
      onAll: library('videos'),
      cards: videos.map((video) => <VideoCard key={video.id} video={video} />),
    },
    {
      rail: true,
      title: words.products,
      onAll: () => navigation.navigate('Tabs', { screen: 'Store' }),
      cards: products.map((product) => (
        <ProductCard key={product.id} product={product} width={PRODUCT_WIDTH} />
      )),
    },
  ];
  const filled = shelves.filter(({ cards }) => cards.length > 0);
  return (
    <>
      {filled.slice(0, shown).map((shelf) => (
        <Shelf key={shelf.title} {...shelf} />
      ))}
    </>
  );
});
