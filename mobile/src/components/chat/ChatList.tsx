import { chatRoutes } from '@pargar/contract';
import type { ReactElement, ReactNode } from 'react';
import { useList } from '../../hooks/useList';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useUser } from '../../hooks/useStore';
import { useAppNavigation } from '../../navigation/routes';
import { chatStrings } from '../../strings/chat';
import { localList, PagedList } from '../common';
import { SignInInvitation } from '../shell/SignInInvitation';
import { ChatRow } from './ChatRow';

/** The user's conversations, as the body of a screen or of a segment. */
export function ChatList({ header }: { header?: ReactNode }): ReactElement {
  const user = useUser();
  const navigation = useAppNavigation();
  const openLink = useOpenLink();
  const chats = useList(chatRoutes.list, {}, { skip: !user });
  const seeJobs = { label: chatStrings.seeJobs, onPress: () => openLink('pargar://library/jobs') };

  return (
    <PagedList
      list={user ? chats : localList([])}
      header={header}
      renderItem={(item) => (
        <ChatRow conversation={item} onPress={() => navigation.navigate('Chat', { id: item.id })} />
      )}
      empty={
        user ? (
          { ...chatStrings.noChats, icon: 'chatbubbles-outline', action: seeJobs }
        ) : (
          <SignInInvitation {...chatStrings.guest} icon="chatbubbles-outline" />
        )
      }
    />
  );
}
