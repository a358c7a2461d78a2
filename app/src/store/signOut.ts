import { asFailure, call, newKey } from '@/services/api';
import { endSession, leftOpen, session } from './session';

const retryMs = 20_000;

/** Leaves this device at once. Without a connection, the token alone is kept until the server has ended its session. */
export function signOut() {
  const token = session.get()?.token;
  if (!token) return;
  leftOpen.write([...(leftOpen.read() ?? []), token]);
  endSession();
  void endOnServer(token);
}

async function endOnServer(token: string) {
  const failure = await call('signOut', {}, newKey(), token).then(() => undefined, asFailure);
  if (failure && failure.refusal?.status !== 401) return;
  const others = leftOpen.read()?.filter((other) => other !== token);
  if (others?.length) leftOpen.write(others);
  else leftOpen.remove();
}

/** Keeps trying the sign-outs that the server has not heard of, whoever is signed in. Gives a function that stops. */
export function finishSignOuts() {
  const tryAll = () => leftOpen.read()?.forEach((token) => void endOnServer(token));
  tryAll();
  const timer = setInterval(tryAll, retryMs);
  return () => clearInterval(timer);
}
