import { itemLink, type MediaFile, type ReportCase } from '@pargar/contract';
import type { ReactElement } from 'react';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';
import { caseStrings as words, itemNames } from '../../strings/reports';
import {
  Card,
  Column,
  Grid,
  IconTile,
  joinFacts,
  Picture,
  Row,
  SectionTitle,
  SettingsRow,
  Tap,
  Text,
} from '../common';
import { VideoPlayer } from '../video/VideoPlayer';
import { itemIcons } from './caseLooks';

function Files({ files }: { files: MediaFile[] }): ReactElement {
  const navigation = useAppNavigation();
  const { http } = useServices();
  const photos = files.filter(({ kind }) => kind === 'image');
  return (
    <>
      {photos.length > 0 && (
        <Grid columns={photos.length > 2 ? 3 : 2} gap={6}>
          {photos.map(({ id, url, thumbUrl }, index) => (
            <Tap
              key={id}
              aria-label={words.photo(index + 1)}
              onPress={() => navigation.navigate('Photo', { url })}
            >
              <Picture uri={http.resolve(thumbUrl ?? url)} width="100%" ratio={1} />
            </Tap>
          ))}
        </Grid>
      )}
      {files.map(({ id, kind, url, name, bytes }) => {
        if (kind === 'image') return null;
        if (kind === 'video') return <VideoPlayer key={id} url={url} title={name} />;
        const read = (): void => navigation.navigate('Reader', { url, title: name, bytes });
        return (
          <SettingsRow
            key={id}
            icon="document-outline"
            title={name}
            onPress={kind === 'pdf' ? read : undefined}
          />
        );
      })}
    </>
  );
}

/** The item as it was when first reported. */
export function Evidence({ reported }: { reported: ReportCase }): ReactElement {
  const { targetType, targetId, status, title, facts, text, files } = reported;
  const openLink = useOpenLink();
  const link = targetType !== 'message' && status !== 'taken_down' && itemLink(targetType, targetId);
  return (
    <>
      <SectionTitle
        title={words.asReported}
        action={link ? { label: words.openItem, onPress: () => openLink(link) } : undefined}
      />
      <Card gap={10}>
        <Row gap={12}>
          <IconTile icon={itemIcons[targetType]} />
          <Column flex>
            <Text variant="row">{title}</Text>
            <Text variant="caption" tone="muted">
              {joinFacts([itemNames[targetType], ...facts])}
            </Text>
          </Column>
        </Row>
        {text ? <Text selectable>{text}</Text> : null}
        <Files files={files} />
      </Card>
    </>
  );
}
