import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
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
  const [untouched] = useState(() => JSON.stringify(options.defaultValues));

  useLayoutEffect(() => {
    const draft = store.getState().drafts.find((each) => each.form === name);
    if (draft) reset({ ...getValues(), ...draft.values }, { keepDefaultValues: true });
  }, [store, name, getValues, reset]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          // A copy, since the store freezes what it holds and the form changes its values in place.
          const typed = JSON.stringify(values);
          // The phone keeps only so many drafts, and an empty one must not push out another.
          store.dispatch(
            typed === untouched
              ? draftDropped(name)
              : draftChanged({ form: name, values: JSON.parse(typed) }),
          );
        },
      }),
    [store, name, subscribe, untouched],
  );

  return { form, dropDraft: useCallback(() => void store.dispatch(draftDropped(name)), [store, name]) };
}
