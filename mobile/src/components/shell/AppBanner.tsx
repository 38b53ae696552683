import type { ReactElement } from 'react';
import { useAppSelector, useOnline, useUser } from '../../hooks/useStore';
import { selectSaveFailed } from '../../store/slices/unsaved';
import { shellStrings } from '../../strings/shell';
import { DeletionBanner } from '../account/DeletionRequest';
import { Notice } from '../common';

/** What every screen says, under its header, about the connection, the phone's storage and a deletion request. */
export function AppBanner(): ReactElement {
  const online = useOnline();
  const saveFailed = useAppSelector(selectSaveFailed);
  const erasesAt = useUser()?.erasesAt;
  return (
    <>
      {!online && <Notice banner icon="cloud-offline-outline" message={shellStrings.offline} />}
      {saveFailed && <Notice banner hue="red" message={shellStrings.saveFailed} />}
      {erasesAt ? <DeletionBanner erasesAt={erasesAt} /> : null}
    </>
  );
}
