import { nameOrUnnamed, type Post, postRoutes } from '@pargar/contract';
import { formatBytes, formatDateTime, formatRelative } from '@pargar/persian';
import type { ReactElement } from 'react';
import { useUser } from '../../hooks/useStore';
import { useWrite } from '../../hooks/useWrite';
import { useAppNavigation } from '../../navigation/routes';
import { postStrings as words } from '../../strings/social';
import { Card, joinFacts, Tap, Text, useConfirm } from '../common';
import { VideoPlayer } from '../video/VideoPlayer';
import { ItemMenu } from './ItemMenu';
import { PersonLine } from './PersonRow';
import { PostPhotos, shapeOf } from './PostPhotos';

const IN_LIST = { lines: 3, characters: 220 };
const isLong = (caption: string): boolean =>
  caption.length > IN_LIST.characters || caption.split('\n').length > IN_LIST.lines + 1;

interface Props {
  post: Post;
  /** On its own screen: every photo, and all of the caption. */
  whole?: boolean;
  onDeleted?: () => void;
}

export function PostCard({ post, whole, onDeleted }: Props): ReactElement {
  const { id, author, caption, createdAt } = post;
  const [navigation, confirm, user] = [useAppNavigation(), useConfirm(), useUser()];
  const deletion = useWrite(postRoutes.remove, { done: words.removed });
  const title = words.by(nameOrUnnamed(author.displayName));
  const videoUrl = post.mediaType === 'video' && post.mediaUrls[0];
  const when = whole
    ? formatDateTime(createdAt)
    : formatRelative(createdAt, Math.max(Date.now(), Date.parse(createdAt)));

  async function remove(): Promise<void> {
    if (!(await confirm({ ...words.removal, icon: 'trash-outline', destructive: true }))) return;
    if ((await deletion.send({ params: { id } })).ok) onDeleted?.();
  }

  return (
    <Card role="article" aria-label={title} pad={12} gap={10}>
      <PersonLine person={author} note={joinFacts([when, videoUrl && formatBytes(post.bytes)])}>
        <ItemMenu
          key={id}
          type="post"
          id={id}
          title={title}
          ownerId={author.id}
          busy={deletion.pending}
          actions={[
            user?.id === author.id && {
              label: words.remove,
              icon: 'trash-outline',
              destructive: true,
              onPress: remove,
            },
          ]}
        />
      </PersonLine>
      {videoUrl ? (
        <VideoPlayer
          key={id}
          url={videoUrl}
          posterUrl={post.thumbUrls[0]}
          title={title}
          ratio={shapeOf(post)}
        />
      ) : (
        <PostPhotos post={post} whole={whole} />
      )}
      {!whole && isLong(caption) ? (
        <Tap onPress={() => navigation.navigate('Post', { id })}>
          <Text numberOfLines={IN_LIST.lines}>{caption}</Text>
          <Text variant="label" tone="blue">
            {words.readOn}
          </Text>
        </Tap>
      ) : (
        caption !== '' && <Text selectable>{caption}</Text>
      )}
    </Card>
  );
}
