import type { ReactElement } from 'react';
import { useAppSelector } from '../../hooks/useStore';
import { useAppNavigation } from '../../navigation/routes';
import { selectUnfinishedReading } from '../../store/slices/reading';
import { readerStrings } from '../../strings/reader';
import { joinFacts, OngoingStrip } from '../common';

/** The PDF that the user last left part-way, if any. */
export function ContinueReading(): ReactElement | null {
  const navigation = useAppNavigation();
  const place = useAppSelector(selectUnfinishedReading);
  if (!place) return null;
  const { url, title, bytes, page, pages } = place;
  return (
    <OngoingStrip
      icon="book-outline"
      hue="emerald"
      title={title}
      subtitle={joinFacts([readerStrings.continueReading, readerStrings.place(page, pages)])}
      onPress={() => navigation.navigate('Reader', { url, title, bytes })}
    />
  );
}
