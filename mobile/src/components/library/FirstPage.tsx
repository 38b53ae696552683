import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { useMediaUrl } from '../../hooks/useServices';
import { libraryStrings } from '../../strings/library';
import { radius, shadows } from '../../theme';
import { Column, Picture, Tap } from '../common';
import { type ReadableItem, useReadOnline } from './ReadOrDownload';

/** Width over height of A4. */
export const PAGE_RATIO = 210 / 297;

/** A PDF's first page or cover, which opens the reader. */
export function FirstPage({ item, url }: { item: ReadableItem; url: string }): ReactElement {
  return (
    <Desk align="center" pad={16}>
      <Tap
        aria-label={libraryStrings.readOf(item.title)}
        onPress={useReadOnline(item)}
        style={{ boxShadow: shadows.floating, borderRadius: radius.tag }}
      >
        <Picture
          uri={useMediaUrl(url)}
          icon="document-text-outline"
          width={184}
          ratio={PAGE_RATIO}
          radius={radius.tag}
          fit="contain"
        />
      </Tap>
    </Desk>
  );
}

const Desk = styled(Column)`
  border-radius: ${radius.panel}px;
  background-color: ${({ theme }) => theme.colors.well};
`;
