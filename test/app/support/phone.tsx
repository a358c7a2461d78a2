import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '@/App';
import { bankTransfer, cardPayment, createBilling } from '@/services/billing';
import { offline } from '@/store/connection';
import { endSession, startSession } from '@/store/session';
import { checkClock } from '@/store/today';
import { localPush } from '../../../dev/app/localPush';
import { tokenizeTestCard } from '../../../dev/app/testTokenizer';
import { cannedNow, parent } from './canned';
import { fakeApi } from './fakeApi';

let complaints;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(cannedNow) });
  jest.clearAllMocks();
  complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
  fakeApi.reset();
  offline.set(false);
  checkClock();
});

afterEach(() => {
  cleanup();
  endSession();
  localStorage.clear();
  jest.clearAllTimers();
  expect(complaints.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

/** Lets time pass, in steps, so that what one answer sets off is answered too. */
export async function wait(ms = 100) {
  for (let step = 0; step < 4; step++) await act(() => jest.advanceTimersByTimeAsync(ms / 4));
}

export async function openApp({
  user = parent,
  push = localPush(),
  billing = createBilling([cardPayment(tokenizeTestCard), bankTransfer]),
} = {}) {
  if (user) {
    fakeApi.replies.getMe = user;
    startSession({ token: 'canned', user });
  }
  render(<App ports={{ billing, push }} />);
  await wait();
}

export async function tap(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await wait();
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await wait();
}

export const heading = (name) => screen.queryByRole('heading', { name });
