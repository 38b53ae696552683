import type { ReactElement } from 'react';
import { moderationStrings as words } from '../../strings/moderation';
import { type Option, Segments } from '../common';

const options: Option<boolean>[] = [
  { value: false, label: words.waitingTab },
  { value: true, label: words.decidedTab },
];

export function QueueTabs(props: { decided: boolean; onChange: (decided: boolean) => void }): ReactElement {
  return <Segments options={options} value={props.decided} onChange={props.onChange} />;
}
