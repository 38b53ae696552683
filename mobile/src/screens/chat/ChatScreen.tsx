import { chatRoutes, type Conversation, type Me, peopleRoutes } from '@pargar/contract';
import type { ReactElement } from 'react';
import { AdStrip } from '../../components/chat/AdStrip';
import { Composer } from '../../components/chat/Composer';
import { isBetweenTwo, nameOf, subjects } from '../../components/chat/conversationLooks';
import { MessageList } from '../../components/chat/MessageList';
import { useThread } from '../../components/chat/useThread';
import { Column, IconButton, Loaded, Notice, Screen } from '../../components/common';
import { SignInInvitation } from '../../components/shell/SignInInvitation';
import { PersonMenu } from '../../components/social/PersonMenu';
import { UnblockButton } from '../../components/social/UnblockButton';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useRead } from '../../hooks/useRead';
import { useServices } from '../../hooks/useServices';
import { useUser } from '../../hooks/useStore';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes';
import { isGone } from '../../services/failure';
import { chatStrings } from '../../strings/chat';
import { describeFailure } from '../../strings/errors';
import { profileStrings } from '../../strings/social';

function OpenChat({ conversation, user }: { conversation: Conversation; user: Me }): ReactElement {
  const { id, kind, subjectId, title, peer, canSend } = conversation;
  const thread = useThread(conversation, user.id);
  const openLink = useOpenLink();
  const navigation = useAppNavigation();
  // Only the profile tells which of the two closed the chat.
  const closedWith = useRead(
    peopleRoutes.get,
    { params: { id: peer?.id ?? '' } },
    { skip: canSend || !peer },
  );
  const blocked = closedWith.data?.blocked ?? false;
  const writable = canSend && !user.suspended;
  const openSubject = (): void => {
    if (kind !== 'direct') openLink(`pargar://${subjects[kind].path}/${subjectId}`);
  };

  return (
    <Screen
      title={nameOf(conversation)}
      subtitle={isBetweenTwo(kind) ? undefined : chatStrings.about[kind]}
      actions={
        peer ? (
          <>
            <IconButton
              icon="person-outline"
              label={profileStrings.of(nameOf(conversation))}
              onPress={() => navigation.navigate('Profile', { id: peer.id })}
            />
            <PersonMenu person={peer} blocked={blocked} />
          </>
        ) : (
          !isBetweenTwo(kind) && (
            <IconButton
              icon={subjects[kind].icon}
              label={chatStrings.openSubject[kind]}
              onPress={openSubject}
            />
          )
        )
      }
    >
      {kind === 'job' && <AdStrip title={title ?? ''} onPress={openSubject} />}
      <MessageList {...thread} named={!isBetweenTwo(kind)} writable={writable} />
      {writable ? (
        <Composer conversationId={id} />
      ) : (
        <Column pad={12} gap={8}>
          <Notice
            hue="grey"
            icon="lock-closed-outline"
            message={describeFailure({ code: canSend ? 'account_suspended' : 'chat_closed' })}
          />
          {peer && blocked && <UnblockButton person={peer} />}
        </Column>
      )}
    </Screen>
  );
}

export function ChatScreen({ route: { params } }: ScreenProps<'Chat'>): ReactElement {
  const user = useUser();
  const { chat } = useServices().live;
  const read = useRead(chatRoutes.get, { params: { id: params.id } }, { skip: !user });
  // The chats list's copy lets a thread open at once, and offline, the first time too.
  const conversation =
    read.failure && isGone(read.failure) ? undefined : (read.data ?? chat.listed(params.id));

  if (user && conversation) return <OpenChat conversation={conversation} user={user} />;
  return (
    <Screen title={chatStrings.chat} scroll>
      {user ? (
        <Loaded query={read} skeleton="rows">
          {() => null}
        </Loaded>
      ) : (
        <SignInInvitation {...chatStrings.guest} icon="chatbubbles-outline" />
      )}
    </Screen>
  );
}
