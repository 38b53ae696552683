import type { LinkedType } from '@pargar/contract';
import { type ReactElement, useState } from 'react';
import { useUser } from '../../hooks/useStore';
import { reportStrings as words } from '../../strings/reports';
import { IconButton } from '../common';
import { ReportSheet } from './ReportSheet';
import { useShareItem } from './useShareItem';

interface ItemActionsProps {
  type: LinkedType;
  /** Nothing shows until it has loaded, nor while it has a `status` other than `published`. */
  item: { id: string; title: string; status?: string } | undefined;
  /** Its owner is not offered to report it. */
  ownerId?: string | null;
  /** For an item that has no public page, such as a private group. */
  unshared?: boolean;
}

/** The share and report buttons, for the `actions` of a detail screen. */
export function ItemActions({ type, item, ownerId, unshared }: ItemActionsProps): ReactElement | null {
  const user = useUser();
  const share = useShareItem();
  const [reporting, setReporting] = useState(false);
  if (!item || (item.status ?? 'published') !== 'published') return null;
  const { id, title } = item;
  return (
    <>
      {!unshared && (
        <IconButton icon="share-social-outline" label={words.share} onPress={() => share(type, id, title)} />
      )}
      {(!user || user.id !== ownerId) && (
        <IconButton icon="flag-outline" label={words.report(type)} onPress={() => setReporting(true)} />
      )}
      <ReportSheet key={id} type={type} id={id} open={reporting} onClose={() => setReporting(false)} />
    </>
  );
}
