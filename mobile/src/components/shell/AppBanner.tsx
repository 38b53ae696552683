import type { ReactElement } from 'react';
import { useAppSelector, useOnline } from '../../hooks/useStore';
import { selectSaveFailed } from '../../store/slices/unsaved';
import { shellStrings } from '../../strings/shell';
import { Notice } from '../common';

/** What every screen says, under its header, about the connection and the phone's storage. */
export function AppBanner(): ReactElement {
  const online = useOnline();
  const saveFailed = useAppSelector(selectSaveFailed);
  return (
    <>
      {!online && <Notice banner icon="cloud-offline-outline" message={shellStrings.offline} />}
      {saveFailed && <Notice banner hue="red" message={shellStrings.saveFailed} />}
    </>
  );
}
