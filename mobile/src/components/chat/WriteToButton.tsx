import { chatRoutes } from '@pargar/contract';
import type { ReactElement } from 'react';
import { useUser } from '../../hooks/useStore';
import { useWrite } from '../../hooks/useWrite';
import { useAppNavigation } from '../../navigation/routes';
import { IconButton, type IconButtonProps } from '../common';

interface Props extends Pick<IconButtonProps, 'label' | 'variant'> {
  userId: string | null;
}

/** Opens the chat with a person. Nothing for oneself, or for someone whose account is gone. */
export function WriteToButton({ userId, ...button }: Props): ReactElement | null {
  const navigation = useAppNavigation();
  const user = useUser();
  const open = useWrite(chatRoutes.open, { refetch: false });
  if (!userId || userId === user?.id) return null;

  const openChat = async (): Promise<void> => {
    const opened = await open.send({ body: { userId } });
    if (opened.ok) navigation.navigate('Chat', { id: opened.reply.id });
  };
  return (
    <IconButton icon="chatbubble-outline" tone="blue" {...button} loading={open.pending} onPress={openChat} />
  );
}
