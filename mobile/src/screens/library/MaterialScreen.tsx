import { materialRoutes } from '@pargar/contract';
import type { ReactElement } from 'react';
import { Loaded, Screen } from '../../components/common';
import { MaterialDetails } from '../../components/library/MaterialDetails';
import { ReadOrDownload } from '../../components/library/ReadOrDownload';
import { ItemActions } from '../../components/reports/ItemActions';
import { StandingNotice } from '../../components/submissions/StandingNotice';
import { useRead } from '../../hooks/useRead';
import type { ScreenProps } from '../../navigation/routes';
import { materialStrings } from '../../strings/library';

export function MaterialScreen({ route: { params } }: ScreenProps<'Material'>): ReactElement {
  const query = useRead(materialRoutes.get, { params });
  return (
    <Screen
      title={materialStrings.name}
      actions={<ItemActions type="material" item={query.data} ownerId={query.data?.submitterId} />}
      scroll
      refresh={query}
      footer={query.data && <ReadOrDownload item={query.data} itemType="material" />}
    >
      <Loaded query={query}>
        {(material) => (
          <>
            <StandingNotice item={material} />
            <MaterialDetails material={material} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
