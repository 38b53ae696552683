import { draftChanged, draftDropped } from '../store/slices/drafts';
import { useAppDispatch, useAppSelector } from './useStore';

/** One text that is kept under `name` until it is emptied, as `useDraftForm` keeps a whole form. */
export function useDraftText(name: string): { value: string; onChange: (text: string) => void } {
  const dispatch = useAppDispatch();
  const kept = useAppSelector(({ drafts }) => drafts.find(({ form }) => form === name)?.values.text);
  return {
    value: typeof kept === 'string' ? kept : '',
    onChange: (text) => dispatch(text ? draftChanged({ form: name, values: { text } }) : draftDropped(name)),
  };
}
