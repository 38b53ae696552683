import { type idParams, limits, type Route, type withReason } from '@pargar/contract';
import { type ReactElement, useState } from 'react';
import { useOnline } from '../../hooks/useStore';
import { useDraftText } from '../../hooks/useDraftText';
import { useWrite } from '../../hooks/useWrite';
import { describeFailure } from '../../strings/errors';
import { Button, type ButtonProps, ReasonSheet, useToast } from '../common';

interface DecisionButtonProps extends Pick<ButtonProps, 'icon' | 'variant' | 'hue' | 'small' | 'flex'> {
  route: Pick<Route, 'method' | 'path' | 'access'> & { params: typeof idParams; body: typeof withReason };
  id: string;
  words: {
    label: string;
    title: string;
    subtitle?: string;
    presets: readonly string[];
    submitLabel: string;
    done: string;
  };
  destructive?: boolean;
  onDone?: () => void;
}

/** Asks a moderator for a reason, and sends the decision. */
export function DecisionButton(props: DecisionButtonProps): ReactElement {
  const { route, id, words, destructive, onDone, ...look } = props;
  const { label, done, ...sheet } = words;
  const [online, toast] = [useOnline(), useToast()];
  const [asking, setAsking] = useState(false);
  const draft = useDraftText(`${route.path}:${id}`);
  const decision = useWrite(route, { done, inlineError: true });

  async function decide(reason: string): Promise<boolean> {
    const outcome = await decision.send({ params: { id }, body: { reason } });
    if (outcome.ok) onDone?.();
    // Another moderator was first. The refetch takes this button away, and its sheet with it.
    else if (outcome.failure.code === 'wrong_status')
      toast(describeFailure(outcome.failure), { kind: 'error' });
    return outcome.ok;
  }

  return (
    <>
      <Button {...look} label={label} disabled={!online} onPress={() => setAsking(true)} />
      <ReasonSheet
        {...draft}
        {...sheet}
        open={asking}
        onClose={() => setAsking(false)}
        maxLength={limits.reasonLength}
        destructive={destructive}
        error={decision.error}
        disabledReason={decision.button.disabledReason}
        onSubmit={decide}
      />
    </>
  );
}
