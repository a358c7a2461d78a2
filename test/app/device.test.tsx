import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AppState, BackHandler, KeyboardAvoidingView, Linking, Modal, RefreshControl, Share } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { inboxChannel } from '@/services/push';
import { localPush } from '../../dev/app/localPush';
import { lesson, notice, page, parent, student, tutorUser } from './support/canned';
import { fakeApi } from './support/fakeApi';
import { heading, openApp, tap, type, wait } from './support/phone';

/** Stands in for the native side of an event source. Gives the present listeners, the latest first. */
function listenersOf(source) {
  const listeners = new Set();
  jest.spyOn(source, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => [...listeners].reverse();
}

const backListeners = listenersOf(BackHandler);
const appStateListeners = listenersOf(AppState);
const linkListeners = listenersOf(Linking);

async function pressBack() {
  const handled = await act(async () => backListeners().some((listener) => listener()));
  await wait();
  return handled;
}

async function emit(listeners, event) {
  await act(async () => listeners().forEach((listener) => listener(event)));
  await wait();
}

describe('going back', () => {
  test('the back button closes a screen, then returns to Home, then leaves the app', async () => {
    await openApp();
    await tap('Schedule', 'tab');
    await tap(/Confirmed/);
    expect(heading('Lesson')).toBeOnTheScreen();

    expect(await pressBack()).toBe(true);
    expect(heading('Lesson')).toBeNull();
    expect(await pressBack()).toBe(true);
    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
    expect(await pressBack()).toBe(false);
  });

  test('the back button closes a sheet and changes nothing', async () => {
    await openApp();
    await tap(/Confirmed/);
    await tap(/Cancel lesson/);
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(heading('Cancel this lesson?')).toBeNull();
    expect(heading('Lesson')).toBeOnTheScreen();
    expect(fakeApi.callsTo('cancelBooking')).toEqual([]);
  });

  test('a swipe back takes the screen off the stack', async () => {
    await openApp();
    await tap('Settings');
    fireEvent(screen.UNSAFE_getAllByType(ScreenStackItem).at(-1), 'dismissed', { nativeEvent: { dismissCount: 1 } });
    await wait();
    expect(heading('Settings')).toBeNull();
  });

  test('it asks before an edited profile is lost', async () => {
    await openApp({ user: tutorUser });
    await tap('Settings');
    await tap(/Tutor profile/);
    await type('About you', 'New words');
    await pressBack();
    await tap('Keep editing');
    expect(screen.getByLabelText('About you')).toHaveDisplayValue('New words');

    await pressBack();
    await tap('Discard changes');
    expect(heading('Tutor Profile')).toBeNull();
  });
});

test('returning from the background refreshes the screen and its date', async () => {
  await openApp();
  await emit(appStateListeners, 'background');
  fakeApi.replies.getWallet = { available: 7, held: 0 };
  jest.setSystemTime(new Date('2027-02-02T08:00:00Z'));
  await emit(appStateListeners, 'active');

  expect(screen.getByLabelText('Available credits: 7')).toBeOnTheScreen();
  expect(screen.getByText('Tuesday 2 February')).toBeOnTheScreen();
});

test('pulling down refreshes', async () => {
  await openApp();
  fakeApi.replies.getWallet = { available: 7, held: 0 };
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await wait();
  expect(screen.getByLabelText('Available credits: 7')).toBeOnTheScreen();
});

test('a device in another zone tells the server', async () => {
  await openApp({ user: { ...parent, timezone: 'Asia/Tokyo' } });
  expect(fakeApi.callsTo('updateMe').map(({ input }) => input)).toEqual([{ timezone: 'Europe/London' }]);
});

describe('push', () => {
  test('its token is registered, and a message opens its lesson', async () => {
    const push = localPush();
    await openApp({ push });
    expect(fakeApi.callsTo('setPushToken').map(({ input }) => input.token)).toEqual([push.tokens[0]]);

    act(() => push.fire({ ...notice, title: 'Weekly lesson on 2 March could not be booked' }));
    expect(screen.getByText('Weekly lesson on 2 March could not be booked')).toBeOnTheScreen();
    await tap('Open notice');
    expect(heading('Lesson')).toBeOnTheScreen();
  });

  test('with permission denied, reminders show in the app only', async () => {
    await openApp({ push: localPush({ permitted: false }) });
    expect(fakeApi.callsTo('setPushToken')).toEqual([]);

    await tap('Inbox, 1 unread');
    expect(screen.getByText(notice.title)).toBeOnTheScreen();
    await pressBack();
    await tap('Settings');
    expect(screen.getByText(/reminders show in the app’s inbox only/)).toBeOnTheScreen();
  });

  test('switched off, it asks for no permission', async () => {
    const push = { ...localPush(), requestPermission: jest.fn() };
    await openApp({ user: { ...parent, pushOn: false }, push });
    expect(push.requestPermission).not.toHaveBeenCalled();
  });

  test('the inbox channel announces a new notice once, and no old one', async () => {
    await openApp({ push: inboxChannel });
    expect(screen.queryByText(notice.title)).toBeNull();

    fakeApi.replies.listNotices = { ...page({ ...notice, id: '2', title: 'Lesson moved' }, notice), unread: 2 };
    await wait(30_000);
    expect(screen.getByText('Lesson moved')).toBeOnTheScreen();
    await wait(30_000);
    expect(screen.queryByText('Lesson moved')).toBeNull();
  });
});

describe('links', () => {
  test('a link code goes to the share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await openApp({ user: student });
    await tap('Settings');
    await tap('Share link code');
    expect(share).toHaveBeenCalledWith({ message: student.linkCode });
  });

  test.each([
    ['https://meet.example.com/tom', 1],
    ['tel:0123456789', 0],
  ])('Join with %s opens %i links', async (meetingUrl, opened) => {
    const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    fakeApi.replies.getBooking = { ...lesson, meetingUrl };
    await openApp();
    await tap(/Confirmed/);
    await tap('Join');
    expect(open).toHaveBeenCalledTimes(opened);
  });

  test('a link to a lesson waits for sign-in', async () => {
    await openApp({ user: null });
    await emit(linkListeners, { url: `chalkhour://app/lesson/${lesson.id}` });
    await tap('Sign in');
    await type('Email', parent.email);
    await type('Password', 'a long password');
    await tap('Sign in');
    expect(heading('Lesson')).toBeOnTheScreen();
  });
});

test('a form has the right keyboards, moves clear of them, and is sent by the return key', async () => {
  await openApp({ user: null });
  await tap('Sign in');
  const clear = within(screen.UNSAFE_getByType(KeyboardAvoidingView));
  expect(clear.getByLabelText('Email').props).toMatchObject({
    inputMode: 'email',
    autoComplete: 'email',
    autoCapitalize: 'none',
  });
  expect(clear.getByLabelText('Password').props).toMatchObject({
    secureTextEntry: true,
    autoComplete: 'current-password',
  });
  expect(clear.getByRole('button', { name: 'Sign in' })).toBeEnabled();

  await type('Email', parent.email);
  await type('Password', 'a long password');
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await wait();
  expect(heading('Hello, Priya')).toBeOnTheScreen();
});
