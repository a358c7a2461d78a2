import type { User } from '@chalkhour/contract';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { deviceZone } from '@/lib/time';
import { credits } from '@/lib/words';
import { call } from '@/services/api';
import type { CreditBilling } from '@/services/billing';
import { usePorts } from '@/services/ports';
import { generation, offline, refreshAll } from './connection';
import { refresh } from './loading';
import { hasOwnWallet, session, updateUser } from './session';
import { showToast } from './toast';
import { checkClock } from './today';
import { useKnown } from './useRead';

const heartbeatMs = 4000;

/** Reads what must be there offline, whether or not its screen has been opened. */
function refreshEssentials() {
  const me = session.get()?.user;
  if (!me) return;
  void refresh('getMe', {}).then(reportZone);
  void refresh('listBookings', { when: 'upcoming' });
  void refresh('listBookings', { when: 'past' });
  if (me.role === 'tutor') return;
  void refresh('listBookings', { when: 'noted' });
  void refresh('getWallet', {});
  void refresh('listLedger', {});
  if (me.role === 'parent') void refresh('listChildren', {});
  if (!hasOwnWallet(me)) return;
  void refresh('listSpending', { timezone: deviceZone() });
  void refresh('listPurchases', { status: 'pending' });
}

/** Email gives times in the zone that the server last heard of. */
function reportZone() {
  const me = session.get()?.user;
  const timezone = deviceZone();
  if (!me || !timezone || timezone === me.timezone || offline.get()) return;
  call('updateMe', { timezone }).then(updateUser, () => {});
}

async function settleCardPayments(billing: CreditBilling) {
  const purchases = await billing.restore().catch(() => []);
  const settled = purchases.find(({ status }) => status !== 'pending');
  if (!settled || settled.payerId !== session.get()?.user.id) return;
  if (settled.status === 'succeeded') showToast(`${credits(settled.credits)} added`);
  else showToast('Your card payment did not go through', 'problem');
  refreshAll();
}

/** Keeps a signed-in app current: after a change, on return from the background, and once a connection is back. */
export function useSync(me: User) {
  const { billing } = usePorts();

  useEffect(() => {
    refreshEssentials();
    const heartbeat = setInterval(() => {
      checkClock();
      if (offline.get() && AppState.currentState !== 'background') void refresh('getMe', {});
    }, heartbeatMs);
    const appState = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      checkClock();
      refreshAll();
    });
    const stops = [
      generation.subscribe(() => generation.get().everything && refreshEssentials()),
      onReconnect(refreshAll),
    ];
    return () => {
      clearInterval(heartbeat);
      appState.remove();
      stops.forEach((stop) => stop());
    };
  }, []);

  const pending = useKnown('listPurchases', hasOwnWallet(me) ? { status: 'pending' } : null).data;
  useEffect(() => {
    if (pending?.items.some(({ method }) => method === 'card')) void settleCardPayments(billing);
  }, [pending, billing]);
}

/** At most once a heartbeat, or a gateway that fails some requests and passes others would set off a storm. */
function onReconnect(act: () => void) {
  let lastAt = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stop = offline.subscribe(() => {
    clearTimeout(timer);
    if (offline.get()) return;
    const wait = Math.min(heartbeatMs, Math.max(0, lastAt + heartbeatMs - Date.now()));
    timer = setTimeout(() => {
      lastAt = Date.now();
      act();
    }, wait);
  });
  return () => {
    clearTimeout(timer);
    stop();
  };
}
