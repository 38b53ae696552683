import { formatDate } from '@pargar/persian';
import type { ReactElement } from 'react';
import { libraryStrings } from '../../strings/library';
import { joinFacts, SectionTitle, Text } from '../common';

interface Props {
  item: { description: string; submitterName?: string; publishedAt: string | null };
}

export function Description({ item: { description, submitterName, publishedAt } }: Props): ReactElement {
  return (
    <>
      <SectionTitle title={libraryStrings.description} />
      <Text selectable>{description}</Text>
      <Text variant="caption" tone="muted">
        {joinFacts([
          submitterName && libraryStrings.sentBy(submitterName),
          publishedAt && formatDate(publishedAt),
        ])}
      </Text>
    </>
  );
}
