import type { NoticeTarget, User } from '@chalkhour/contract';
import { useEffect, useState } from 'react';
import { call } from '@/services/api';
import { usePorts } from '@/services/ports';
import type { PushChannel } from '@/services/push';
import { offline, refreshAll } from './connection';
import { createStore, useStore } from './createStore';
import { showToast } from './toast';

export const pushDenied = createStore(false);

async function obtainToken(push: PushChannel) {
  const permitted = await push.requestPermission();
  pushDenied.set(!permitted);
  return permitted ? push.register() : null;
}

/** Registers this session for push, and shows each message that arrives while the app is open. */
export function usePush({ pushOn }: User, open: (target: NoticeTarget) => void) {
  const { push } = usePorts();
  const [token, setToken] = useState<string | null>(null);
  const unreachable = useStore(offline);

  // Failures here cost only the push itself: every message is in the inbox too.
  useEffect(() => {
    if (pushOn) obtainToken(push).then(setToken, () => {});
  }, [push, pushOn]);

  useEffect(() => {
    if (token && !unreachable) call('setPushToken', { token }).catch(() => {});
  }, [token, unreachable]);

  useEffect(
    () =>
      push.onMessage(({ title, target }) => {
        refreshAll();
        if (pushOn) showToast(title, 'notice', () => open(target));
      }),
    [push, pushOn, open],
  );
}
