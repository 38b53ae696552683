import type { Route, RouteInput } from '@pargar/contract';
import type { ReactElement } from 'react';
import { useWrite } from '../../hooks/useWrite';
import { Button, type ButtonProps, useConfirm } from '../common';

interface Props<R extends Route> extends Pick<ButtonProps, 'icon' | 'hue' | 'flex'> {
  route: R;
  /** What is sent is what the question was about, even if this changes while the dialog is open. */
  input: RouteInput<R>;
  /** Without a `label`, the button reads as the dialog's does. */
  words: { label?: string; title: string; message: string; confirmLabel: string; cancelLabel?: string };
  destructive?: boolean;
}

/** A step of an order that cannot be undone, so it asks first. */
export function StepButton<R extends Route>(props: Props<R>): ReactElement {
  const { route, input, words, destructive, ...look } = props;
  const { label = words.confirmLabel, ...question } = words;
  const confirm = useConfirm();
  const { send, button } = useWrite(route);

  async function ask(): Promise<void> {
    if (await confirm({ ...question, icon: look.icon, destructive })) await send(input);
  }

  if (!destructive) return <Button {...button} {...look} label={label} onPress={ask} />;
  return (
    <Button
      variant="outline"
      hue="red"
      label={label}
      loading={button.loading}
      disabled={Boolean(button.disabledReason)}
      onPress={ask}
    />
  );
}
