import type { SearchHit, SearchSection } from '@pargar/contract';
import { formatRelative, type Query } from '@pargar/persian';
import type { ReactElement } from 'react';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useMediaUrl } from '../../hooks/useServices';
import type { Hue } from '../../theme';
import { Avatar, type IconName, Picture } from '../common';
import { ResultRow, THUMBNAIL_SIZE } from './ResultRow';

/** `path` starts the link of the section's detail screen. */
const SECTIONS: Record<SearchSection, { icon: IconName; hue: Hue; path: string }> = {
  job: { icon: 'briefcase-outline', hue: 'blue', path: 'jobs' },
  material: { icon: 'document-text-outline', hue: 'emerald', path: 'materials' },
  video: { icon: 'play-circle-outline', hue: 'orange', path: 'videos' },
  magazine: { icon: 'newspaper-outline', hue: 'amber', path: 'magazines' },
  product: { icon: 'cube-outline', hue: 'blue', path: 'products' },
  person: { icon: 'person-outline', hue: 'emerald', path: 'users' },
  group: { icon: 'people-outline', hue: 'orange', path: 'groups' },
};

interface HitRowProps {
  section: SearchSection;
  hit: SearchHit;
  query: Query;
  onOpen: (query: string) => void;
}

export function HitRow({ section, hit, query, onOpen }: HitRowProps): ReactElement {
  const openLink = useOpenLink();
  const uri = useMediaUrl(hit.imageUrl);
  const { icon, hue, path } = SECTIONS[section];
  return (
    <ResultRow
      query={query}
      title={hit.title}
      facts={[...hit.facts, hit.publishedAt && formatRelative(hit.publishedAt, Date.now())]}
      excerpt={hit.excerpt}
      leading={
        section === 'person' ? (
          <Avatar name={hit.title} uri={uri} size={THUMBNAIL_SIZE} />
        ) : (
          <Picture uri={uri} icon={icon} hue={hue} width={THUMBNAIL_SIZE} />
        )
      }
      onPress={() => {
        onOpen(query.source);
        openLink(`pargar://${path}/${hit.id}`);
      }}
    />
  );
}
