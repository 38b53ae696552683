import type { Post } from '@pargar/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';
import { postStrings as words } from '../../strings/social';
import { Column, Picture, Row, Tag, Tap } from '../common';

const SHOWN_IN_LIST = 4;
const SHAPES = { tallest: 4 / 5, widest: 2 };

/** Width over height of a post's first file, within what a list has room for. */
export const shapeOf = ({ width, height }: Post): number =>
  width && height ? Math.min(Math.max(width / height, SHAPES.tallest), SHAPES.widest) : 1;

/** Pairs, under one wide photo when the count is odd. */
function rowsOf(count: number): number[][] {
  const rows = count % 2 === 1 ? [[0]] : [];
  for (let index = count % 2; index < count; index += 2) rows.push([index, index + 1]);
  return rows;
}

/** Thumbnails only: a photo's full file is fetched when it is tapped. */
export function PostPhotos({ post, whole }: { post: Post; whole?: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const { http } = useServices();
  const count = post.thumbUrls.length;
  const shown = whole ? count : Math.min(count, SHOWN_IN_LIST);
  const wideShape = count === 1 ? shapeOf(post) : SHAPES.widest;

  function tile(index: number, ratio: number): ReactElement {
    const unseen = index === shown - 1 ? count - shown : 0;
    return (
      <Tap
        key={index}
        style={{ flex: 1 }}
        aria-label={unseen ? words.allPhotos(count) : words.photoOf(index + 1, count)}
        onPress={() =>
          unseen
            ? navigation.navigate('Post', { id: post.id })
            : navigation.navigate('Photo', { url: post.mediaUrls[index] ?? '' })
        }
      >
        <Picture uri={http.resolve(post.thumbUrls[index] ?? '')} ratio={ratio} hue="grey" />
        {unseen > 0 && (
          <Corner>
            <Tag label={words.morePhotos(unseen)} icon="images-outline" hue="blue" />
          </Corner>
        )}
      </Tap>
    );
  }

  return (
    <Column gap={4}>
      {rowsOf(shown).map((row) => (
        <Row key={row.join()} gap={4}>
          {row.map((index) => tile(index, row.length === 1 ? wideShape : 1))}
        </Row>
      ))}
    </Column>
  );
}

const Corner = styled(View)`
  position: absolute;
  bottom: 8px;
  inset-inline-end: 8px;
`;
