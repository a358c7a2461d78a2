import type { Input, NoticeTarget, Suggestion } from '@chalkhour/contract';
import {
  createNavigationContainerRef,
  StackActions,
  useNavigation,
  type NavigationProp,
  type NavigatorScreenParams,
  type RouteProp,
  type StackActionHelpers,
} from '@react-navigation/native';
import { session } from '@/store/session';

export type TabName =
  'Home' | 'FindTutor' | 'Schedule' | 'Balance' | 'Children' | 'Students' | 'Availability' | 'Earnings';
export type TabParams = Record<TabName, undefined>;

type ById = { id: string };

export type StackParams = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: undefined;

  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Lesson: ById;
  MoveLesson: ById & { how: 'move' | 'propose' | 'changeSeries' };
  Inbox: { show?: 'threads' } | undefined;
  Thread: ById;
  Settings: undefined;
  CalendarFeed: undefined;
  DeleteAccount: undefined;

  Tutor: ById & {
    subject?: string;
    level?: string;
    studentId?: string;
    /** A child at a level that the tutor teaches, to prefer when nothing else decides. */
    suits?: string;
    durationMin?: number;
    /** The first day of the strip, the day to open on, and the time to pick. */
    from?: string;
    day?: string;
    start?: string;
    /** A time that someone else got first. */
    lost?: string;
  };
  ConfirmBooking: Omit<Input<'createBooking'>, 'expectedCost'> & { again?: boolean };
  /** With `from` and `start`, the weekly time changes. Without them, the series resumes. */
  ConfirmSeries: ById & { from?: string; start?: string };
  WeeklySlots: undefined;
  TakeBreak: { studentId?: string } | undefined;
  Notes: { studentId?: string } | undefined;
  HeldLessons: undefined;
  /** `short` is the credits that a booking underneath is waiting for. */
  TopUp: { short?: number } | undefined;
  Purchases: undefined;
  Purchase: ById;
  Child: ById;

  TutorProfile: undefined;
  Student: ById;
  NoteEditor: ById & { studentId: string };
};

export const againParams = ({ tutorName, studentName, ...lesson }: Suggestion) => ({ ...lesson, again: true });

export interface ScreenProps<Name extends keyof StackParams> {
  route: RouteProp<StackParams, Name>;
}

export const useStack = () => useNavigation<NavigationProp<StackParams> & StackActionHelpers<StackParams>>();

export const navigationRef = createNavigationContainerRef<StackParams>();

export const openTab = (screen: TabName) => navigationRef.dispatch(StackActions.popTo('Tabs', { screen }));

export function openTarget(target: NoticeTarget) {
  const role = session.get()?.user.role;
  switch (target.kind) {
    case 'lesson':
      return navigationRef.navigate('Lesson', { id: target.id });
    case 'purchase':
      return navigationRef.navigate('Purchase', { id: target.id });
    case 'thread':
      return navigationRef.navigate('Thread', { id: target.id });
    case 'slot':
      return navigationRef.dispatch(
        StackActions.push('Tutor', { id: target.id, start: target.start, durationMin: target.durationMin }),
      );
    case 'family':
      return role === 'parent' ? openTab('Children') : navigationRef.navigate('Settings');
    case 'schedule':
      return openTab('Schedule');
    case 'balance':
      return openTab(role === 'tutor' ? 'Earnings' : 'Balance');
    case 'home':
      return openTab('Home');
  }
}
