import type { ReactElement } from 'react';
import { searchStrings } from '../../strings/search';
import { Notice } from '../common';

export function CorrectionNote({ correctedQuery }: { correctedQuery?: string }): ReactElement | null {
  return correctedQuery ? (
    <Notice hue="blue" icon="color-wand-outline" message={searchStrings.corrected(correctedQuery)} />
  ) : null;
}
