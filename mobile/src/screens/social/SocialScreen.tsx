import type { ReactElement } from 'react';
import { ChatList } from '../../components/chat/ChatList';
import { Screen } from '../../components/common';
import { AppHeader } from '../../components/shell/AppHeader';

export function SocialScreen(): ReactElement {
  return (
    <Screen header={<AppHeader />}>
      <ChatList />
    </Screen>
  );
}
