import { itemLink, type SearchHit, type SearchSection } from '@pargar/contract';
import { formatRelative, type Query } from '@pargar/persian';
import type { ReactElement } from 'react';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useMediaUrl } from '../../hooks/useServices';
import type { Hue } from '../../theme';
import { Avatar, type IconName, Picture } from '../common';
import { ResultRow, THUMBNAIL_SIZE } from './ResultRow';

const SECTIONS: Record<SearchSection, { icon: IconName; hue: Hue }> = {
  job: { icon: 'briefcase-outline', hue: 'blue' },
  material: { icon: 'document-text-outline', hue: 'emerald' },
  video: { icon: 'play-circle-outline', hue: 'orange' },
  magazine: { icon: 'newspaper-outline', hue: 'amber' },
  product: { icon: 'cube-outline', hue: 'blue' },
  person: { icon: 'person-outline', hue: 'emerald' },
  group: { icon: 'people-outline', hue: 'orange' },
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
  const { icon, hue } = SECTIONS[section];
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
        openLink(itemLink(section, hit.id));
      }}
    />
  );
}
