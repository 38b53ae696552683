import { type ReactElement, useState } from 'react';
import type { MessageToPage } from '../../services/reader/protocol';
import type { ReaderView } from '../../services/reader/readingSession';
import { readerStrings } from '../../strings/reader';
import { Button, IconButton, Row } from '../common';
import { JumpSheet } from './JumpSheet';

const ZOOM_STEP = 1.5;

interface Props {
  view: ReaderView;
  send: (message: MessageToPage) => void;
}

export function ReaderBar({ view: { page, pages, canZoomIn, canZoomOut }, send }: Props): ReactElement {
  const [jumping, setJumping] = useState(false);
  const place = readerStrings.place(page, pages);
  return (
    <Row gap={8}>
      <IconButton
        icon="add"
        variant="outlined"
        label={readerStrings.zoomIn}
        disabled={!canZoomIn}
        onPress={() => send({ type: 'zoom', factor: ZOOM_STEP })}
      />
      <Button
        flex
        small
        variant="secondary"
        icon="swap-vertical"
        label={place}
        spokenLabel={`${place}، ${readerStrings.jump.title}`}
        onPress={() => setJumping(true)}
      />
      <IconButton
        icon="remove"
        variant="outlined"
        label={readerStrings.zoomOut}
        disabled={!canZoomOut}
        onPress={() => send({ type: 'zoom', factor: 1 / ZOOM_STEP })}
      />
      <JumpSheet
        open={jumping}
        pages={pages}
        onJump={(target) => send({ type: 'goTo', page: target })}
        onClose={() => setJumping(false)}
      />
    </Row>
  );
}
