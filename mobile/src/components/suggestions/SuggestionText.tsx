import type { Suggestion } from '@pargar/contract';
import type { ReactElement } from 'react';
import { suggestionStrings } from '../../strings/suggestions';
import { Notice, Text } from '../common';

export function SuggestionText({ suggestion: { text, answer } }: { suggestion: Suggestion }): ReactElement {
  return (
    <>
      <Text selectable>{text}</Text>
      {answer ? (
        <Notice hue="blue" icon="chatbox-outline" title={suggestionStrings.answerTitle} message={answer} />
      ) : null}
    </>
  );
}
