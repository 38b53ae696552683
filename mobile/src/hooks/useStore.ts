import type { Me } from '@pargar/contract';
import { useDispatch, useSelector } from 'react-redux';
import type { AppDispatch } from '../store/openStore';
import type { RootState } from '../store/rootReducer';
import type { Preferences } from '../store/slices/preferences';
import { selectUser } from '../store/slices/session';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** `null` for a guest. */
export const useUser = (): Me | null => useAppSelector(selectUser);
export const useOnline = (): boolean => useAppSelector((state) => state.connection.online);
export const usePreferences = (): Preferences => useAppSelector((state) => state.preferences);
