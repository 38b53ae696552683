import type { MagazineSummary } from '@pargar/contract';
import { formatDate } from '@pargar/persian';
import { memo, type ReactElement } from 'react';
import { useMediaUrl } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';
import { magazineStrings } from '../../strings/library';
import { PictureCard } from '../common';
import { PAGE_RATIO } from './FirstPage';

/** Give it a `width` in a Rail. */
export const MagazineCard = memo(function MagazineCard({
  issue,
  width,
}: {
  issue: MagazineSummary;
  width?: number;
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <PictureCard
      title={`${issue.categoryName}، ${magazineStrings.issue(issue.issueNo)}`}
      subtitle={formatDate(issue.date, 'monthYear')}
      picture={useMediaUrl(issue.thumbUrl)}
      icon="newspaper-outline"
      hue="emerald"
      ratio={PAGE_RATIO}
      width={width}
      onPress={() => navigation.navigate('Magazine', { id: issue.id })}
    />
  );
});
