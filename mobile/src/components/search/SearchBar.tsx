import { limits } from '@pargar/contract';
import type { ReactElement, ReactNode } from 'react';
import { useDevice } from '../../device';
import { voiceStrings } from '../../strings/search';
import { Column, IconButton, Notice, Row, SearchField } from '../common';
import { CorrectionNote } from './CorrectionNote';
import { useVoiceSearch } from './useVoiceSearch';
import { VoiceSheet } from './VoiceSheet';

export interface SearchBarProps {
  value: string;
  onChange: (text: string) => void;
  /** The search key was pressed, or a spoken query was heard. */
  onSubmit?: (text: string) => void;
  placeholder?: string;
  autoFocus?: boolean;
  /** From the server's reply: what it searched for instead. */
  correctedQuery?: string;
  /** Stands before the field, as a back button does. */
  start?: ReactNode;
}

/** The search field of every section, with its microphone. */
export function SearchBar({
  onChange,
  onSubmit,
  correctedQuery,
  start,
  ...field
}: SearchBarProps): ReactElement {
  const { permissions } = useDevice();
  const voice = useVoiceSearch((heard) => {
    const text = heard.slice(0, limits.searchLength);
    onChange(text);
    onSubmit?.(text);
  });

  return (
    <Column gap={8}>
      <Row>
        {start}
        <Column flex>
          <SearchField
            {...field}
            maxLength={limits.searchLength}
            onChange={(text) => {
              voice.stop();
              onChange(text);
            }}
            onSubmit={() => onSubmit?.(field.value)}
            end={
              voice.available && (
                <IconButton
                  icon={voice.denied ? 'mic-off-outline' : 'mic-outline'}
                  tone={voice.denied ? 'muted' : 'blue'}
                  label={voiceStrings.title}
                  onPress={voice.start}
                />
              )
            }
          />
        </Column>
      </Row>
      {voice.needsHint && (
        <Notice
          icon="mic-off-outline"
          message={voiceStrings.denied}
          action={{ label: voiceStrings.openSettings, onPress: () => void permissions.openSettings() }}
        />
      )}
      <CorrectionNote correctedQuery={correctedQuery} />
      <VoiceSheet voice={voice} />
    </Column>
  );
}
