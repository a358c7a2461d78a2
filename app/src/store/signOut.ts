import { call } from '@/services/api';
import { endSession } from './session';

/** Leaves this device at once, with or without a connection. */
export function signOut() {
  call('signOut', {}).catch(() => {});
  endSession();
}
