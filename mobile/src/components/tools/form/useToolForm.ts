import { makeEntries, readFields, runTool } from '@pargar/calculators';
import type { Entries, FieldError, FormTool, Outcome, Preset } from '@pargar/calculators';
import { useEffect, useState } from 'react';
import { set, useForm, type FieldValues, type Resolver, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useServices } from '../../../hooks/useServices';
import { toolTyped } from '../../../store/slices/tools';
import { toolStrings } from '../../../strings/tools';
import { jalaliToday } from '../../../utils/today';
import { useToast, vibrate } from '../../common';

/** An outcome, with the entries that gave it. */
export interface Answer {
  entries: Entries;
  outcome: Outcome;
}

interface ToolForm {
  form: UseFormReturn;
  /** Gone as soon as an input changes. */
  answer: Answer | undefined;
  calculate: () => void;
  /** Replaces every input, and offers to bring back what the user had typed. */
  fill: (preset: Preset) => void;
}

const resolverOf =
  ({ fields }: FormTool): Resolver =>
  (values) => {
    const found: FieldError[] = [];
    readFields(fields, values, found);
    if (found.length === 0) return { values, errors: {} };
    const errors = {};
    for (const { path, message } of found) set(errors, path, { type: 'validate', message });
    return { values: {}, errors };
  };

/** The form starts from the preset, already calculated if that is complete, or else from what was last typed. */
export function useToolForm(tool: FormTool, preset: Preset | undefined): ToolForm {
  const { store } = useServices();
  const toast = useToast();
  const entriesOf = (values?: Preset): Entries => makeEntries(tool.fields, jalaliToday(), values);
  const run = (entries: Entries): Answer => ({ entries, outcome: runTool(tool, entries, jalaliToday()) });

  const [start] = useState(() => entriesOf(preset ?? store.getState().tools.typed[tool.id]));
  const [answer, setAnswer] = useState(() => preset && run(start));
  const form = useForm<FieldValues>({ defaultValues: start, resolver: resolverOf(tool) });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          const typed = JSON.stringify(values);
          setAnswer((shown) => (shown && JSON.stringify(shown.entries) === typed ? shown : undefined));
          store.dispatch(toolTyped({ id: tool.id, entries: JSON.parse(typed) }));
        },
      }),
    [subscribe, store, tool],
  );

  const submit = form.handleSubmit(
    () => {
      const next = run(JSON.parse(JSON.stringify(form.getValues())));
      setAnswer(next);
      if (next.outcome.kind !== 'errors') return Keyboard.dismiss();
      for (const { path, message } of next.outcome.errors)
        form.setError(path, { message }, { shouldFocus: true });
    },
    () => vibrate('error'),
  );

  function fill(values: Preset): void {
    const before = entriesOf(form.getValues());
    const ownWork = [{}, tool.example].every(
      (known) => JSON.stringify(entriesOf(known)) !== JSON.stringify(before),
    );
    form.reset(entriesOf(values));
    if (!ownWork) return;
    toast(toolStrings.form.replaced, {
      kind: 'info',
      action: { label: toolStrings.form.undo, onPress: () => form.reset(before) },
    });
  }

  return { form, answer, calculate: () => void submit(), fill };
}
