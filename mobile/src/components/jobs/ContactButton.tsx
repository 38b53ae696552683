import type { applicationRoutes, jobRoutes } from '@pargar/contract';
import type { ReactElement } from 'react';
import { useWrite } from '../../hooks/useWrite';
import { useAppNavigation } from '../../navigation/routes';
import { jobStrings } from '../../strings/jobs';
import { Button, type ButtonProps } from '../common';

interface Props extends Partial<ButtonProps> {
  route: typeof jobRoutes.contact | typeof applicationRoutes.contact;
  id: string;
}

/** Opens the chat about an ad. A guest signs in first. */
export function ContactButton({ route, id, ...button }: Props): ReactElement {
  const navigation = useAppNavigation();
  const opening = useWrite(route, { refetch: false });

  async function open(): Promise<void> {
    const outcome = await opening.send({ params: { id } });
    if (outcome.ok) navigation.navigate('Chat', { id: outcome.reply.id });
  }

  return (
    <Button
      variant="tinted"
      label={jobStrings.contact}
      loading={opening.pending}
      onPress={open}
      {...button}
    />
  );
}
