import type { MediaFile, ServiceOrder, ServiceStatus } from '@pargar/contract';
import { formatBytes, formatDate, formatToman, tomanInWords } from '@pargar/persian';
import type { ReactElement } from 'react';
import { useUser } from '../../hooks/useStore';
import { useAppNavigation } from '../../navigation/routes';
import { orderStrings } from '../../strings/orders';
import { serviceStrings as words, serviceTitle } from '../../strings/services';
import { uploadStrings } from '../../strings/uploads';
import {
  Button,
  Column,
  FactTiles,
  FigureCard,
  IconTile,
  ListCard,
  Notice,
  Row,
  SectionTitle,
  StatusBadge,
  Text,
  Timeline,
  type TimelineStep,
} from '../common';
import { DownloadButton } from '../downloads/DownloadButton';
import { stepsAhead, stepTaken } from '../orders/timeline';
import { serviceLooks } from './ServiceCard';

const USUAL_WAY: ServiceStatus[] = ['submitted', 'quoted', 'accepted', 'in_progress', 'delivered', 'closed'];

function stepsOf({ status, history }: ServiceOrder): TimelineStep[] {
  const wasDelivered = history.some((step) => step.status === 'delivered');
  const taken = history.map((step) => {
    const cutShort = step.status === 'declined' || (step.status === 'closed' && !wasDelivered);
    return stepTaken(words.steps[step.status], step.at, cutShort ? 'failed' : 'done');
  });
  const ahead = status === 'declined' ? [] : USUAL_WAY.slice(USUAL_WAY.indexOf(status) + 1);
  return [...taken, ...stepsAhead(ahead.map((each) => words.steps[each]))];
}

function Files({ title, files }: { title: string; files: MediaFile[] }): ReactElement | null {
  if (files.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      {files.map(({ id, url, name, mime, bytes, pages }) => (
        <ListCard
          key={id}
          icon="document-attach-outline"
          title={name}
          facts={[formatBytes(bytes), pages !== null && uploadStrings.pages(pages)]}
          action={
            <DownloadButton
              compact
              item={{
                itemId: id,
                itemType: 'service',
                title: name,
                fileUrl: url,
                fileName: name,
                fileMime: mime,
                fileBytes: bytes,
              }}
            />
          }
        />
      ))}
    </>
  );
}

export function ServiceDetails({ order }: { order: ServiceOrder }): ReactElement {
  const navigation = useAppNavigation();
  const isOwn = useUser()?.id === order.userId;
  const { quote, quoteNote, description, conversationId } = order;
  const agreed = order.history.some(({ status }) => status === 'accepted');
  return (
    <>
      <Row gap={12}>
        <IconTile {...serviceLooks[order.kind]} size={56} />
        <Column flex gap={4}>
          <Text role="heading" variant="header">
            {serviceTitle(order)}
          </Text>
          <StatusBadge status={order.status} />
        </Column>
      </Row>
      {quote !== null && (
        <FigureCard
          label={agreed ? words.agreedPrice : words.quote}
          value={formatToman(quote)}
          hint={tomanInWords(quote)}
        />
      )}
      {quoteNote ? <Notice hue="blue" icon="pricetag-outline" message={quoteNote} /> : null}
      <Files title={words.deliverables} files={order.deliverables} />
      <FactTiles
        facts={[
          { label: words.deadline, value: formatDate(order.deadline) },
          { label: words.team, value: order.teamName ?? words.noTeam },
          !isOwn && order.customerName && { label: words.customer, value: order.customerName },
          order.kind === 'translation' && order.field && { label: words.field, value: order.field },
        ]}
      />
      {conversationId && (
        <Button
          variant="tinted"
          icon="chatbubbles-outline"
          label={isOwn ? words.chatWithTeam : words.chatWithCustomer}
          onPress={() => navigation.navigate('Chat', { id: conversationId }, { pop: true })}
        />
      )}
      {description ? (
        <>
          <SectionTitle title={words.description} />
          <Text selectable>{description}</Text>
        </>
      ) : null}
      <Files title={words.files} files={order.files} />
      <SectionTitle title={orderStrings.progress} />
      <Timeline steps={stepsOf(order)} />
    </>
  );
}
