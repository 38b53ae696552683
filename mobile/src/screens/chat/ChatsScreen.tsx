import type { ReactElement } from 'react';
import { ChatList } from '../../components/chat/ChatList';
import { Screen } from '../../components/common';
import { chatStrings } from '../../strings/chat';

export function ChatsScreen(): ReactElement {
  return (
    <Screen title={chatStrings.chats}>
      <ChatList />
    </Screen>
  );
}
