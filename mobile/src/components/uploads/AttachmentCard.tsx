import { formatBytes, formatDuration, isolate } from '@pargar/persian';
import type { ReactElement } from 'react';
import { useMediaUrl } from '../../hooks/useServices';
import { kitStrings } from '../../strings/kit';
import { uploadStrings as words } from '../../strings/uploads';
import {
  Card,
  Column,
  Icon,
  IconButton,
  type IconName,
  joinFacts,
  Notice,
  Picture,
  ProgressBar,
  Row,
  Text,
} from '../common';
import type { AttachmentEntry, Transfer } from './useAttachments';

function describeProgress(transfer: Transfer): string | null {
  if (transfer.stage === 'waiting') return words.waiting;
  if (transfer.stage !== 'sending') return null;
  return transfer.fraction < 1 ? words.sending(transfer.fraction) : words.checking;
}

export function AttachmentCard({
  attachment,
  transfer,
  remove,
  icon,
}: AttachmentEntry & { icon: IconName }): ReactElement {
  const { name, bytes, pages, durationSec } = attachment;
  const progress = describeProgress(transfer);
  const facts = joinFacts([
    pages ? words.pages(pages) : null,
    durationSec ? formatDuration(durationSec) : null,
    bytes ? formatBytes(bytes) : null,
    progress,
  ]);
  return (
    <Card pad={10}>
      <Row gap={10}>
        <Picture uri={useMediaUrl(attachment.thumbUrl)} icon={icon} width={56} />
        <Column flex>
          <Text variant="strong" numberOfLines={2}>
            {isolate(name)}
          </Text>
          {facts ? (
            <Text variant="caption" tone="muted">
              {facts}
            </Text>
          ) : null}
          {transfer.stage === 'done' && (
            <Row gap={4} role="status">
              <Icon name="checkmark-circle" size={14} tone="emerald" />
              <Text variant="caption" tone="emerald">
                {words.done}
              </Text>
            </Row>
          )}
        </Column>
        <IconButton
          icon={progress ? 'close' : 'trash-outline'}
          label={progress ? words.cancelOf(name) : kitStrings.remove(name)}
          onPress={remove}
        />
      </Row>
      {transfer.stage === 'sending' && (
        <ProgressBar value={transfer.fraction} label={words.progressOf(name)} />
      )}
      {transfer.stage === 'failed' && (
        <Notice
          hue="red"
          message={transfer.message}
          action={transfer.retry && { label: kitStrings.retry, onPress: transfer.retry }}
        />
      )}
    </Card>
  );
}
