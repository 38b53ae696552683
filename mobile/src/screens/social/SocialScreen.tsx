import type { ReactElement } from 'react';
import { ChatList } from '../../components/chat/ChatList';
import { Column, Screen, Segments } from '../../components/common';
import { AppHeader } from '../../components/shell/AppHeader';
import { useUnread } from '../../hooks/useUnread';
import type { TabProps } from '../../navigation/routes';
import { chatStrings } from '../../strings/chat';
import { groupStrings } from '../../strings/groups';
import { feedStrings, socialStrings } from '../../strings/social';
import { layout } from '../../theme';
import { GroupsSegment } from '../groups/GroupsSegment';
import { FeedSegment } from './FeedSegment';

export function SocialScreen({ route, navigation }: TabProps<'Social'>): ReactElement {
  const unread = useUnread('chats');
  const segments = [
    { value: 'feed', label: feedStrings.segment, Body: FeedSegment },
    { value: 'chats', label: chatStrings.chats, count: unread || undefined, Body: ChatList },
    { value: 'groups', label: groupStrings.segment, Body: GroupsSegment },
  ] as const;
  const { value, Body } = segments.find((each) => each.value === route.params?.segment) ?? segments[0];

  return (
    <Screen header={<AppHeader />}>
      <Column padX={layout.gutter} style={{ paddingTop: 12 }}>
        <Segments
          label={socialStrings.segments}
          options={segments}
          value={value}
          onChange={(segment) => navigation.setParams({ segment })}
        />
      </Column>
      <Body />
    </Screen>
  );
}
