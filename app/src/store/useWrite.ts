import type { Input, Output, RouteName } from '@chalkhour/contract';
import { useRef, useState } from 'react';
import { asFailure, call, newKey, type Failure } from '@/services/api';
import { refreshAll, refreshShown } from './connection';
import { applyWrite } from './replies';
import { session } from './session';
import { showToast, toast } from './toast';

export interface WriteState {
  busy: boolean;
  failure?: Failure;
  /** The last try got no definite answer, so the same request can safely be made again. */
  unanswered: boolean;
  retry(): void;
}

export interface Write<Request> extends WriteState {
  /** The request that is on its way. */
  sending?: Request;
  send(request: Request): void;
}

export interface Outcomes<Request, Result> {
  /** Confirms success to the user. */
  done?: string;
  /** Touches no lesson, credit or child, so only what is on screen needs reading again. */
  minor?: boolean;
  onDone?(result: Result, request: Request): void;
  onRefusal?(refusal: NonNullable<Failure['refusal']>): void;
}

/** Runs one change at a time, under a key that lasts until the server has answered that very request. */
export function useAction<Request, Result>(
  act: (request: Request, key: string) => Promise<Result>,
  { done, minor, onDone, onRefusal }: Outcomes<Request, Result> = {},
): Write<Request> {
  const [state, setState] = useState<{ sending?: Request; failure?: Failure }>({});
  const open = useRef<{ request: Request; key: string; running: boolean }>(null);

  function send(request: Request) {
    const last = open.current;
    if (last?.running) return;
    const key = last && JSON.stringify(last.request) === JSON.stringify(request) ? last.key : newKey();
    const token = session.get()?.token;
    open.current = { request, key, running: true };
    setState({ sending: request });

    act(request, key).then(
      (result) => {
        if (session.get()?.token !== token) return;
        open.current = null;
        setState({});
        onDone?.(result, request);
        if (done) showToast(done);
        if (minor) refreshShown();
        else refreshAll();
      },
      (error) => {
        const failure = asFailure(error);
        open.current = failure.refusal ? null : { request, key, running: false };
        setState({ failure });
        // An earlier confirmation would lie over the failure.
        if (session.get()?.token === token) toast.set(null);
        if (!failure.refusal) return;
        onRefusal?.(failure.refusal);
        // Unless it is about what was typed, a refusal means that the screen was out of date.
        if (!failure.refusal.fields) refreshAll();
      },
    );
  }

  function retry() {
    if (open.current) send(open.current.request);
  }

  return { ...state, busy: !!state.sending, unanswered: !!state.failure && !state.failure.refusal, send, retry };
}

export function useWrite<Name extends RouteName>(name: Name, outcomes: Outcomes<Input<Name>, Output<Name>> = {}) {
  return useAction((input: Input<Name>, key) => call(name, input, key), {
    ...outcomes,
    onDone(result, input) {
      applyWrite(name, result);
      outcomes.onDone?.(result, input);
    },
  });
}
