import { type InboxItem, inboxRoutes } from '@pargar/contract';
import { type ReactElement, useEffect } from 'react';
import { IconButton, PagedList, Screen } from '../../components/common';
import { InboxRow } from '../../components/inbox/InboxRow';
import { NotificationsHint } from '../../components/inbox/NotificationsHint';
import { SignInInvitation } from '../../components/shell/SignInInvitation';
import { useList } from '../../hooks/useList';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useServices } from '../../hooks/useServices';
import { useUser } from '../../hooks/useStore';
import { useUnread } from '../../hooks/useUnread';
import { useWrite } from '../../hooks/useWrite';
import { inboxStrings } from '../../strings/inbox';

function OwnInbox(): ReactElement {
  const { inbox } = useServices().live;
  const openLink = useOpenLink();
  const list = useList(inboxRoutes.list, {});
  const unread = useUnread('inbox');
  const readUpTo = useWrite(inboxRoutes.markReadUpTo);
  const newestId = list.items[0]?.id;

  // The list may bring an item whose socket event was lost.
  useEffect(() => {
    if (newestId) void inbox.recount();
  }, [inbox, newestId]);

  function open({ id, read }: InboxItem, link: string): void {
    if (!read) void inbox.markRead(id);
    openLink(link);
  }

  const readAll = unread > 0 && newestId !== undefined && (
    <IconButton
      icon="checkmark-done-outline"
      tone="blue"
      label={inboxStrings.readAll}
      loading={readUpTo.pending}
      onPress={() => readUpTo.send({ body: { upToId: newestId } }).then(inbox.recount)}
    />
  );
  return (
    <Screen title={inboxStrings.title} actions={readAll}>
      <NotificationsHint />
      <PagedList
        list={list}
        renderItem={(item) => <InboxRow item={item} onOpen={(link) => open(item, link)} />}
        empty={{ ...inboxStrings.empty, icon: 'notifications-outline' }}
      />
    </Screen>
  );
}

export function InboxScreen(): ReactElement {
  return useUser() ? (
    <OwnInbox />
  ) : (
    <Screen title={inboxStrings.title} scroll>
      <SignInInvitation {...inboxStrings.guest} icon="notifications-outline" />
    </Screen>
  );
}
