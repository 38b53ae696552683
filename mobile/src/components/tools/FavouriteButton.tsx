import { findTool } from '@pargar/calculators';
import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { favouriteToggled } from '../../store/slices/tools';
import { toolStrings } from '../../strings/tools';
import { IconButton } from '../common';

export function FavouriteButton({ toolId }: { toolId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const starred = useAppSelector((state) => state.tools.favourites.includes(toolId));
  const title = findTool(toolId)?.title ?? '';
  return (
    <IconButton
      icon={starred ? 'star' : 'star-outline'}
      tone={starred ? 'amber' : 'muted'}
      label={starred ? toolStrings.unstar(title) : toolStrings.star(title)}
      onPress={() => dispatch(favouriteToggled(toolId))}
    />
  );
}
