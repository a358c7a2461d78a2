import { values } from '@chalkhour/contract';
import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import type { z } from 'zod';
import { session } from '@/store/session';
import type { StackParams } from './routes';

// An address can be edited or cut short, so what does not read properly is left out.
const valid = (schema: z.ZodType<string>) => (text: string) => schema.safeParse(text).data;
const day = valid(values.date);
const instant = valid(values.instant);
const durationMin = (text: string) => values.durationMin.safeParse(Number(text)).data;
const flag = (text: string) => text === 'true';

const signedOutScreens = { Welcome: 'welcome', SignIn: 'sign-in', SignUp: 'sign-up', ResetPassword: 'reset-password' };

const screens = {
  ...signedOutScreens,
  Tabs: {
    screens: {
      Home: 'home',
      FindTutor: 'find',
      Schedule: 'schedule',
      Balance: 'balance',
      Children: 'children',
      Students: 'students',
      Availability: 'availability',
      Earnings: 'earnings',
    },
  },
  Lesson: 'lesson/:id',
  MoveLesson: 'lesson/:id/move',
  NoteEditor: 'lesson/:id/note',
  Inbox: 'inbox',
  Thread: 'messages/:id',
  Settings: 'settings',
  CalendarFeed: 'settings/calendar',
  DeleteAccount: 'settings/delete',
  TutorProfile: 'settings/profile',
  Tutor: { path: 'tutor/:id', parse: { durationMin, from: day, day, start: instant, lost: instant } },
  ConfirmBooking: { path: 'confirm', parse: { durationMin, repeatWeekly: flag, again: flag } },
  WeeklySlots: 'weekly',
  ConfirmSeries: 'weekly/:id',
  TakeBreak: 'break',
  Notes: 'notes',
  HeldLessons: 'balance/held',
  TopUp: { path: 'top-up', parse: { short: Number } },
  Purchases: 'purchases',
  Purchase: 'purchase/:id',
  Child: 'child/:id',
  Student: 'student/:id',
};

/** Every address is under /app, because the API has the root. */
const linksFrom = (initialRouteName: keyof StackParams): LinkingOptions<StackParams> => ({
  prefixes: ['chalkhour://'],
  config: { path: 'app', initialRouteName, screens },
});

export const signedInLinks = linksFrom('Tabs');
export const signedOutLinks = {
  ...linksFrom('Welcome'),
  // Any other link is kept for later.
  filter: (url: string) => Object.values(signedOutScreens).some((path) => url.endsWith(path)),
};

/** The screens of a link that was opened while signed out, to show once the user has signed in. */
export function useLinkAwaitingSignIn() {
  const [path, setPath] = useState<string>();

  useEffect(() => {
    function remember(url: string | null) {
      if (!session.get()) setPath(url?.match(/\/app\/.*/)?.[0]);
    }
    void Linking.getInitialURL().then(remember);
    const links = Linking.addEventListener('url', ({ url }) => remember(url));
    const stop = session.subscribe(() => remember(null));
    return () => {
      links.remove();
      stop();
    };
  }, []);

  return path ? getStateFromPath(path, signedInLinks.config) : undefined;
}
