import type { Input, Output, RouteName } from '@chalkhour/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import type { Failure } from '@/services/api';
import { generation } from './connection';
import { loadMore, refresh, type Source } from './loading';
import { forgetReply, isMomentary, keyOf, onReplies, replyAt } from './replies';

export interface Read<Data = unknown> {
  /** Names the request. */
  key: string | null;
  data?: Data;
  /** Nothing is known yet, neither an answer nor a failure. */
  waiting: boolean;
  failure?: Failure;
  updatedAt?: string;
  refresh(): Promise<void>;
  loadMore(): Promise<void>;
}

/** What is already known of a request, without making it. A null input reads nothing. */
export function useKnown<Name extends RouteName>(
  name: Name,
  input: Input<Name> | null,
  source?: Source<Name>,
): Read<Output<Name>> {
  const key = input && keyOf(name, input);
  const reply = useSyncExternalStore(onReplies, () => (key ? replyAt(key) : undefined));
  return {
    key,
    data: reply?.data as Output<Name> | undefined,
    waiting: input !== null && !reply,
    failure: reply?.failure,
    updatedAt: reply?.updatedAt,
    refresh: async () => (input ? refresh(name, input, source) : undefined),
    loadMore: async () => (input ? loadMore(name, input) : undefined),
  };
}

/** Gives the cached answer at once, and refreshes it whenever its screen comes into view or anything changes. */
export function useRead<Name extends RouteName>(name: Name, input: Input<Name> | null, source?: Source<Name>) {
  const read = useKnown(name, input, source);
  const key = input && keyOf(name, input);
  const focused = useIsFocused();
  const load = useEffectEvent(() => void read.refresh());

  useEffect(() => {
    if (!focused) return;
    load();
    return generation.subscribe(() => load());
  }, [key, focused]);

  useEffect(() => {
    if (key && isMomentary(name)) return () => forgetReply(key);
  }, [key, name]);

  return read;
}
