import type { Material, Readable } from '@pargar/contract';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { libraryStrings } from '../../strings/library';
import { Button, Row } from '../common';
import { DownloadButton } from '../downloads/DownloadButton';

export type ReadableItem = Readable & { id: string; title: string; status?: Material['status'] };

/** Opens the item in the reader. Nothing for a file that is not a PDF. */
export function useReadOnline({ readUrl, title, fileBytes }: ReadableItem): (() => void) | undefined {
  const navigation = useAppNavigation();
  return readUrl ? () => navigation.navigate('Reader', { url: readUrl, title, bytes: fileBytes }) : undefined;
}

interface Props {
  item: ReadableItem;
  itemType: 'material' | 'magazine';
  /** Where the screen's main action is another. */
  quiet?: boolean;
}

export function ReadOrDownload({ item, itemType, quiet }: Props): ReactElement {
  const read = useReadOnline(item);
  const mainVariant = quiet ? 'tinted' : 'primary';
  const { status = 'published' } = item;
  return (
    <Row gap={8} align="end">
      {read && (
        <Button variant={mainVariant} icon="book-outline" label={libraryStrings.read} onPress={read} />
      )}
      <DownloadButton
        brief={Boolean(read)}
        flex
        variant={read ? 'tinted' : mainVariant}
        item={{ ...item, itemId: item.id, itemType: status === 'published' ? itemType : 'submission' }}
      />
    </Row>
  );
}
