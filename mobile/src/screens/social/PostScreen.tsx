import { postRoutes } from '@pargar/contract';
import type { ReactElement } from 'react';
import { Loaded, Screen } from '../../components/common';
import { PostCard } from '../../components/social/PostCard';
import { useRead } from '../../hooks/useRead';
import type { ScreenProps } from '../../navigation/routes';
import { postStrings } from '../../strings/social';

export function PostScreen({ route, navigation }: ScreenProps<'Post'>): ReactElement {
  const read = useRead(postRoutes.get, { params: { id: route.params.id } });
  return (
    <Screen title={postStrings.title} scroll refresh={read}>
      <Loaded query={read}>
        {(post) => <PostCard post={post} whole onDeleted={() => navigation.goBack()} />}
      </Loaded>
    </Screen>
  );
}
