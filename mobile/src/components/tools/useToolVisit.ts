import { useEffect } from 'react';
import { useAppDispatch } from '../../hooks/useStore';
import { toolOpened } from '../../store/slices/tools';

/** Puts a tool first among the recent ones. */
export function useToolVisit(toolId: string): void {
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(toolOpened(toolId)), [dispatch, toolId]);
}
