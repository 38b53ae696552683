import { useCallback, useEffect, useLayoutEffect } from 'react';
import { type FieldValues, useForm, type UseFormProps, type UseFormReturn } from 'react-hook-form';
import { draftChanged, draftDropped } from '../store/slices/drafts';
import { useServices } from './useServices';

export interface DraftForm<Values extends FieldValues, Output = Values> {
  form: UseFormReturn<Values, unknown, Output>;
  /** Call once the server has the form's content. */
  dropDraft(): void;
}

/** `useForm`, with what was typed kept under `name` across leaving the screen and restarts. Values are JSON. */
export function useDraftForm<Values extends FieldValues, Output = Values>(
  name: string,
  options: UseFormProps<Values, unknown, Output>,
): DraftForm<Values, Output> {
  const { store } = useServices();
  const form = useForm(options);
  const { getValues, reset, subscribe } = form;

  useLayoutEffect(() => {
    const draft = store.getState().drafts.find((each) => each.form === name);
    if (draft) reset({ ...getValues(), ...draft.values }, { keepDefaultValues: true });
  }, [store, name, getValues, reset]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // A copy, since the store freezes what it holds and the form changes its values in place.
        callback: ({ values }) =>
          store.dispatch(draftChanged({ form: name, values: JSON.parse(JSON.stringify(values)) })),
      }),
    [store, name, subscribe],
  );

  return { form, dropDraft: useCallback(() => void store.dispatch(draftDropped(name)), [store, name]) };
}
