import { type Magazine, magazineRoutes } from '@pargar/contract';
import { formatBytes, formatDate, formatNumber } from '@pargar/persian';
import type { ReactElement } from 'react';
import {
  Badge,
  Button,
  FactTiles,
  Loaded,
  Row,
  Screen,
  SectionTitle,
  Text,
  useConfirm,
} from '../../components/common';
import { FirstPage } from '../../components/library/FirstPage';
import { ReadOrDownload } from '../../components/library/ReadOrDownload';
import { ItemActions } from '../../components/reports/ItemActions';
import { useRead } from '../../hooks/useRead';
import { useUser } from '../../hooks/useStore';
import { useWrite } from '../../hooks/useWrite';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes';
import { libraryStrings, magazineStrings as words } from '../../strings/library';
import { submissionStrings } from '../../strings/submissions';

function ModeratorActions({ issue: { id, title } }: { issue: Magazine }): ReactElement {
  const [navigation, confirm] = [useAppNavigation(), useConfirm()];
  const removal = useWrite(magazineRoutes.remove, { done: submissionStrings.removed });

  async function remove(): Promise<void> {
    if (
      !(await confirm({
        ...submissionStrings.removeQuestion(title),
        icon: 'trash-outline',
        destructive: true,
      }))
    )
      return;
    if ((await removal.send({ params: { id } })).ok) navigation.goBack();
  }

  return (
    <Row gap={8} align="end">
      <Button
        flex
        small
        variant="secondary"
        icon="create-outline"
        label={submissionStrings.edit}
        onPress={() => navigation.navigate('MagazineForm', { id })}
      />
      <Button
        {...removal.button}
        flex
        small
        variant="outline"
        hue="red"
        icon="trash-outline"
        label={submissionStrings.remove}
        onPress={remove}
      />
    </Row>
  );
}

export function MagazineScreen({ route: { params } }: ScreenProps<'Magazine'>): ReactElement {
  const query = useRead(magazineRoutes.get, { params });
  const isModerator = useUser()?.role === 'moderator';
  return (
    <Screen
      title={words.name}
      actions={<ItemActions type="magazine" item={query.data} />}
      scroll
      refresh={query}
      footer={query.data && <ReadOrDownload item={query.data} itemType="magazine" />}
    >
      <Loaded query={query}>
        {(issue) => (
          <>
            <FirstPage item={issue} url={issue.coverUrl} />
            <Text role="heading" variant="header">
              {issue.title}
            </Text>
            <Row gap={6} wrap>
              <Badge label={formatDate(issue.date)} icon="calendar-outline" />
              <Badge label={libraryStrings.free} hue="emerald" />
            </Row>
            <FactTiles
              facts={[
                { label: libraryStrings.pageCount, value: formatNumber(issue.pages ?? 0) },
                { label: libraryStrings.size, value: formatBytes(issue.fileBytes) },
              ]}
            />
            {issue.description ? (
              <>
                <SectionTitle title={words.contents} />
                <Text selectable>{issue.description}</Text>
              </>
            ) : null}
            {isModerator && <ModeratorActions issue={issue} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
