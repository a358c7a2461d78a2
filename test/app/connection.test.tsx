import { act, screen } from '@testing-library/react-native';
import { bankTransfer, cardPayment, createBilling } from '@/services/billing';
import { endSession, leftOpen, startSession } from '@/store/session';
import { lesson, parent, quote, transfer, tutorUser } from './support/canned';
import { fakeApi } from './support/fakeApi';
import { heading, openApp, tap, type, wait } from './support/phone';

const button = (name) => screen.getByRole('button', { name });

describe('reading', () => {
  test.each([parent, tutorUser])(
    'Home tells a $role that lessons failed to load, not that there are none',
    async (user) => {
      fakeApi.refusals.listBookings = { status: 500 };
      await openApp({ user });
      expect(screen.getByText('This can’t be shown')).toBeOnTheScreen();
      expect(screen.queryByText(/Nothing coming up|No lessons yet/)).toBeNull();
    },
  );

  test('a slow read shows what is known, then the banner after 15 seconds, and recovers by itself', async () => {
    await openApp();
    await wait(5 * 60_000);
    fakeApi.delayMs = 20_000;
    await tap('Schedule', 'tab');
    await wait(14_000);
    expect(button(/Confirmed/)).toBeOnTheScreen();
    expect(screen.queryByText(/last updated/)).toBeNull();

    await wait(1000);
    expect(screen.getByText('Offline · last updated today 09:00')).toBeOnTheScreen();

    fakeApi.delayMs = 0;
    await wait(5000);
    expect(screen.queryByText(/last updated/)).toBeNull();
  });

  test('offline, one child’s lessons are picked out of the family’s', async () => {
    await openApp();
    fakeApi.offline = true;
    await tap('Schedule', 'tab');
    await tap('Maya', 'radio');
    expect(button(/Confirmed/)).toBeOnTheScreen();
    expect(screen.getByText(/^Offline · last updated/)).toBeOnTheScreen();
  });

  test('a server error keeps the last answer and says how old it is', async () => {
    await openApp();
    await wait(5 * 60_000);
    fakeApi.refusals.getWallet = { status: 500, code: 'internal', message: 'stack trace' };
    await tap('Balance', 'tab');
    expect(screen.getByText('Couldn’t refresh · last updated today 09:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Available credits: 120')).toBeOnTheScreen();
  });

  test('what the server now refuses to show is taken off the screen', async () => {
    await openApp();
    fakeApi.refusals.getBooking = { status: 404, code: 'not_found', message: 'This lesson was not found' };
    await tap(/Confirmed/);
    expect(screen.getByText('This lesson was not found')).toBeOnTheScreen();
    expect(screen.queryByText('GCSE Maths')).toBeNull();
  });

  test('a session that the server has ended returns to Welcome', async () => {
    await openApp();
    fakeApi.refusals.getWallet = { status: 401, code: 'signed_out', message: 'Sign in' };
    await tap('Balance', 'tab');
    expect(button('Create account')).toBeOnTheScreen();
    expect(screen.getByText(/Your session has ended/)).toBeOnTheScreen();
    expect(localStorage.getItem('session')).toBeNull();
  });
});

describe('writing', () => {
  test('an offline sign-out outlasts later sessions, and is retried without signing the next user out', async () => {
    await openApp();
    fakeApi.offline = true;
    await tap('Settings');
    await tap('Sign out');
    act(() => {
      startSession({ token: 'second', user: parent });
      endSession();
      startSession({ token: 'third', user: parent });
    });
    await wait(20_000);
    expect(leftOpen.read()).toEqual(['canned']);

    fakeApi.offline = false;
    fakeApi.refusals.signOut = { status: 401, code: 'signed_out', message: 'Sign in' };
    await wait(20_000);
    expect(leftOpen.read()).toBeNull();
    expect(heading('Hello, Priya')).toBeOnTheScreen();
  });

  test('offline, top-up and linking are disabled with the reason', async () => {
    await openApp();
    fakeApi.offline = true;
    await tap('Balance', 'tab');
    expect(screen.getByRole('button', { name: 'Top up', disabled: true })).toBeOnTheScreen();
    expect(screen.getByText('Topping up needs a connection.')).toBeOnTheScreen();
    await tap('Children', 'tab');
    expect(button('Link child')).toBeDisabled();
    expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
  });

  test('a failed write changes nothing, and "Try again" keeps its key', async () => {
    await openApp();
    await tap(/Confirmed/);
    await tap(/Cancel lesson/);
    fakeApi.refusals.cancelBooking = { status: 500, code: 'internal', message: 'stack trace' };
    await tap('Cancel lesson');
    expect(screen.queryByText('Cancelled')).toBeNull();
    expect(screen.queryByText('stack trace')).toBeNull();

    fakeApi.refusals = {};
    await tap('Try again');
    const [first, second] = fakeApi.callsTo('cancelBooking');
    expect(first.key).toMatch(/.{20}/);
    expect(second).toEqual(first);
    expect(screen.getByText('Lesson cancelled')).toBeOnTheScreen();
  });

  test('a double tap sends one request', async () => {
    await openApp();
    await tap('Book again');
    fakeApi.delayMs = 1000;
    await tap('Confirm booking');
    await tap('Confirm booking');
    expect(fakeApi.callsTo('createBooking')).toHaveLength(1);
  });

  test('a changed price is shown, and confirmed afresh under a new key', async () => {
    await openApp();
    await tap('Book again');
    fakeApi.refusals.createBooking = {
      status: 409,
      code: 'price_changed',
      message: 'This lesson now costs 50 credits',
    };
    fakeApi.replies.quoteBooking = { ...quote, costCredits: 50, total: 50, balanceAfter: 70 };
    await tap('Confirm booking');
    expect(screen.getByText('This lesson now costs 50 credits')).toBeOnTheScreen();
    expect(screen.getByText('70 credits')).toBeOnTheScreen();

    fakeApi.refusals = {};
    await tap('Confirm booking');
    const [first, second] = fakeApi.callsTo('createBooking');
    expect([first.input.expectedCost, second.input.expectedCost]).toEqual([40, 50]);
    expect(second.key).not.toBe(first.key);
  });

  test('a cancellation that has stopped being free names its cost and asks again', async () => {
    await openApp();
    await tap(/Confirmed/);
    await tap(/Cancel lesson/);
    fakeApi.refusals.cancelBooking = { status: 409, code: 'price_changed', message: 'Cancelling now costs 40 credits' };
    fakeApi.replies.getBooking = { ...lesson, cancelCharge: 40 };
    await tap('Cancel lesson');
    await tap('Cancel and pay 40 credits');
    expect(fakeApi.callsTo('cancelBooking').map(({ input }) => input.expectedCharge)).toEqual([0, 40]);
  });

  test('the server’s complaint about a field is shown once, and what was typed stays', async () => {
    await openApp();
    await tap('Settings');
    await tap('Change password');
    await tap('Save');
    expect(screen.getByText('Enter your password')).toBeOnTheScreen();
    expect(fakeApi.callsTo('changePassword')).toEqual([]);

    const message = 'That password is wrong';
    fakeApi.refusals.changePassword = { status: 403, code: 'wrong_password', message, fields: { password: message } };
    await type('Current password', 'not this one');
    await type('New password', 'a long password');
    await tap('Save');
    expect(screen.getAllByText(message)).toHaveLength(1);
    expect(screen.getByLabelText('New password')).toHaveDisplayValue('a long password');
  });
});

describe('paying', () => {
  test('a retried card payment repeats its token, and the number never reaches the API', async () => {
    let issued = 0;
    await openApp({ billing: createBilling([cardPayment(async () => `token-${++issued}`)]) });
    await tap('Top up');
    await tap('Pay £100.00 by card');
    await type('Card number', '4242424242424242');
    await type('Expiry', '829');
    await type('Security code', '123');
    fakeApi.offline = true;
    await tap('Pay £100.00');
    fakeApi.offline = false;
    await tap('Try again');

    const [first, second] = fakeApi.callsTo('createPurchase');
    expect(first.input).toMatchObject({ cardToken: 'token-1', expectedPriceMinor: 10_000, expectedCredits: 120 });
    expect(second).toEqual(first);
    expect(JSON.stringify(fakeApi.received)).not.toMatch(/4242 ?4242/);
    expect(heading('Balance')).toBeOnTheScreen();
  });

  test('with bank transfer alone, no card is offered', async () => {
    fakeApi.replies.createPurchase = transfer;
    await openApp({ billing: createBilling([bankTransfer]) });
    await tap('Top up');
    expect(screen.queryByText(/card/i)).toBeNull();
    await tap('Pay £100.00 by bank transfer');
    expect(screen.getByText('H4TN-8WQC')).toBeOnTheScreen();
  });
});
