import type { Route, RouteInput, RouteReply } from '@pargar/contract';
import { useRef, useState } from 'react';
import { type FieldValues, get, type Path, type UseFormReturn } from 'react-hook-form';
import { useToast } from '../components/common';
import { type Failure, failureOf, isUnanswered } from '../services/failure';
import { serverDataChanged } from '../store/slices/connection';
import { describeFailure, describeReason } from '../strings/errors';
import { shellStrings } from '../strings/shell';
import { useServices } from './useServices';
import { useOnline } from './useStore';

interface WriteOptions<Values extends FieldValues> {
  /** A toast for success. */
  done?: string;
  /** The form whose fields take the server's reasons. */
  form?: Pick<UseFormReturn<Values>, 'setError' | 'getValues'>;
  /** The screen shows `error` itself, in place of a toast. */
  inlineError?: boolean;
  /** The caller patches the cache itself, so open screens need not refetch. */
  refetch?: false;
}

type WriteOutcome<Reply> = { ok: true; reply: Reply } | { ok: false; failure: Failure };

export interface Writer<R extends Route> {
  /** Never rejects. A guest signs in first. */
  send(input: RouteInput<R>): Promise<WriteOutcome<RouteReply<R>>>;
  pending: boolean;
  /** Why the last one failed, in Persian. */
  error?: string;
  /** Props for the Button that sends it. */
  button: { loading: boolean; disabledReason?: string };
}

/** A screen's way to change something on the server. Afterwards, open screens show the change by themselves. */
export function useWrite<R extends Route, Values extends FieldValues = FieldValues>(
  route: R,
  { done, form, inlineError, refetch }: WriteOptions<Values> = {},
): Writer<R> {
  const { write, store } = useServices();
  const online = useOnline();
  const toast = useToast();
  const sending = useRef(false);
  const [{ pending, error }, setState] = useState<{ pending: boolean; error?: string }>({ pending: false });

  function report(failure: Failure): string | undefined {
    // The user closed the sign-in screen, and knows it.
    if (failure.code === 'unauthorized' || failure.code === 'cancelled') return undefined;
    for (const [path, reason] of Object.entries(failure.fields ?? {})) {
      // An error on a field that the form lacks could never be cleared.
      if (form && get(form.getValues(), path) !== undefined) {
        form.setError(path as Path<Values>, { message: describeReason(reason) }, { shouldFocus: true });
      }
    }
    const message = describeFailure(failure);
    if (!inlineError) toast(message, { kind: 'error' });
    return message;
  }

  async function send(input: RouteInput<R>): Promise<WriteOutcome<RouteReply<R>>> {
    if (sending.current) return { ok: false, failure: { code: 'cancelled' } };
    sending.current = true;
    setState({ pending: true });
    try {
      const reply = await write(route, input);
      if (refetch !== false) store.dispatch(serverDataChanged());
      if (done) toast(done);
      setState({ pending: false });
      return { ok: true, reply };
    } catch (thrown) {
      const failure = failureOf(thrown);
      // A refusal often means that the screen is out of date.
      if (!isUnanswered(failure) && failure.code !== 'unauthorized') store.dispatch(serverDataChanged());
      setState({ pending: false, error: report(failure) });
      return { ok: false, failure };
    } finally {
      sending.current = false;
    }
  }

  return {
    send,
    pending,
    error,
    button: { loading: pending, disabledReason: online ? undefined : shellStrings.needsNetwork },
  };
}
