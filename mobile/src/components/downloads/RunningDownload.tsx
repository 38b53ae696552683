import type { ReactElement } from 'react';
import { useAppSelector } from '../../hooks/useStore';
import { useAppNavigation } from '../../navigation/routes';
import { isActive, selectCurrentDownload } from '../../store/slices/downloads';
import { downloadStrings } from '../../strings/downloads';
import { OngoingStrip } from '../common';
import { DownloadProgress } from './DownloadProgress';

/** The download under way, if any. */
export function RunningDownload(): ReactElement | null {
  const navigation = useAppNavigation();
  const download = useAppSelector(selectCurrentDownload);
  const others = useAppSelector((state) => state.downloads.filter(isActive).length - 1);
  if (!download) return null;
  return (
    <OngoingStrip
      icon="download-outline"
      title={download.title}
      subtitle={others > 0 ? downloadStrings.othersQueued(others) : undefined}
      onPress={() => navigation.navigate('Downloads')}
    >
      <DownloadProgress download={download} />
    </OngoingStrip>
  );
}
