import type { LinkedType } from '@pargar/contract';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { useUser } from '../../hooks/useStore';
import { reportStrings } from '../../strings/reports';
import { socialStrings } from '../../strings/social';
import { ActionSheet, IconButton } from '../common';
import { ReportSheet } from '../reports/ReportSheet';
import { useShareItem } from '../reports/useShareItem';

interface Props extends Pick<ComponentProps<typeof ActionSheet>, 'actions'> {
  type: LinkedType;
  id: string;
  title: string;
  ownerId: string;
  unshared?: boolean;
  busy?: boolean;
}

/** One button for sharing an item, its own actions, and reporting it. In a list, its `key` is the item's id. */
export function ItemMenu({ type, id, title, ownerId, unshared, busy, actions }: Props): ReactElement {
  const [sheet, setSheet] = useState<'actions' | 'report'>();
  const isOwn = useUser()?.id === ownerId;
  const share = useShareItem();
  const close = (): void => setSheet(undefined);
  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label={socialStrings.moreAbout(title)}
        loading={busy}
        onPress={() => setSheet('actions')}
      />
      {sheet === 'actions' && (
        <ActionSheet
          open
          onClose={close}
          title={title}
          actions={[
            !unshared && {
              label: reportStrings.share,
              icon: 'share-social-outline',
              onPress: () => share(type, id, title),
            },
            ...actions,
            !isOwn && {
              label: reportStrings.report(type),
              icon: 'flag-outline',
              destructive: true,
              onPress: () => setSheet('report'),
            },
          ]}
        />
      )}
      {sheet === 'report' && <ReportSheet type={type} id={id} open onClose={close} />}
    </>
  );
}
