import { formatBytes } from '@pargar/persian';
import { type ReactElement, useEffect, useState } from 'react';
import { FactTiles, localList, PagedList, Screen } from '../../components/common';
import { DownloadCard } from '../../components/downloads/DownloadCard';
import { useDevice } from '../../device';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import type { RootState } from '../../store/rootReducer';
import { selectReceivedBytes } from '../../store/slices/downloadProgress';
import { downloadStrings as text } from '../../strings/downloads';

const selectUsedBytes = (root: RootState): number =>
  root.downloads.reduce(
    (sum, { id, state, bytes }) => sum + (state === 'done' ? bytes : selectReceivedBytes(root, id)),
    0,
  );

export function DownloadsScreen({ navigation }: ScreenProps<'Downloads'>): ReactElement {
  const downloads = useAppSelector((state) => state.downloads);
  const toLibrary = {
    label: text.empty.action,
    onPress: () => navigation.popTo('Tabs', { screen: 'Library' }),
  };
  return (
    <Screen title={text.title}>
      <PagedList
        list={localList(downloads)}
        header={downloads.length > 0 && <SpaceUsed />}
        renderItem={(download) => <DownloadCard download={download} />}
        empty={{ ...text.empty, icon: 'download-outline', action: toLibrary }}
      />
    </Screen>
  );
}

function SpaceUsed(): ReactElement {
  const { files } = useDevice();
  const used = useAppSelector(selectUsedBytes);
  const [free, setFree] = useState<number | null>(null);
  useEffect(() => void files.freeBytes().then(setFree, () => setFree(null)), [files, used]);
  return (
    <FactTiles
      facts={[
        { label: text.spaceUsed, value: formatBytes(used) },
        free !== null && { label: text.spaceFree, value: formatBytes(free) },
      ]}
    />
  );
}
