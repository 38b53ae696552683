import { styled } from 'styled-components/native';
import { radius } from '../../theme';
import { Tap } from '../common';

/** The dashed area that opens a picker. */
export const DropZone = styled(Tap)<{ $invalid: boolean }>`
  align-items: center;
  gap: 4px;
  padding: 12px;
  border: 2px dashed ${({ theme, $invalid }) => ($invalid ? theme.hues.red.text : theme.hues.blue.border)};
  border-radius: ${radius.control}px;
`;
