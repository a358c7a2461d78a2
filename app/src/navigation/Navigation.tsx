import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { ResetPassword } from '@/screens/auth/ResetPassword';
import { SignIn } from '@/screens/auth/SignIn';
import { SignUp } from '@/screens/auth/SignUp';
import { Welcome } from '@/screens/auth/Welcome';
import { CalendarFeed } from '@/screens/common/CalendarFeed';
import { DeleteAccount } from '@/screens/common/DeleteAccount';
import { Inbox } from '@/screens/common/Inbox';
import { LessonDetail } from '@/screens/common/LessonDetail';
import { MoveLesson } from '@/screens/common/MoveLesson';
import { Settings } from '@/screens/common/Settings';
import { Thread } from '@/screens/common/Thread';
import { ChildDetail } from '@/screens/family/ChildDetail';
import { ConfirmBooking } from '@/screens/family/ConfirmBooking';
import { ConfirmSeries } from '@/screens/family/ConfirmSeries';
import { HeldLessons } from '@/screens/family/HeldLessons';
import { Notes } from '@/screens/family/Notes';
import { PurchaseDetail } from '@/screens/family/PurchaseDetail';
import { Purchases } from '@/screens/family/Purchases';
import { TakeBreak } from '@/screens/family/TakeBreak';
import { TopUp } from '@/screens/family/TopUp';
import { TutorDetail } from '@/screens/family/TutorDetail';
import { WeeklySlots } from '@/screens/family/WeeklySlots';
import { NoteEditor } from '@/screens/tutor/NoteEditor';
import { StudentDetail } from '@/screens/tutor/StudentDetail';
import { TutorProfile } from '@/screens/tutor/TutorProfile';
import { useStore } from '@/store/createStore';
import { MeContext, session } from '@/store/session';
import { usePalette } from '@/theme';
import { signedInLinks, signedOutLinks, useLinkAwaitingSignIn } from './links';
import { navigationRef } from './routes';
import { Stack } from './Stack';
import { Tabs } from './Tabs';

export function Navigation() {
  const me = useStore(session)?.user;
  const awaited = useLinkAwaitingSignIn();
  const { page } = usePalette();

  return (
    <MeContext value={me}>
      <NavigationContainer
        key={me?.id}
        ref={navigationRef}
        linking={me ? signedInLinks : signedOutLinks}
        initialState={me && awaited}
        theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }}
        documentTitle={{ formatter: (options) => (options?.title ? `${options.title} · Chalkhour` : 'Chalkhour') }}
      >
        <Stack.Navigator>
          {me ? (
            <>
              <Stack.Screen name="Tabs" component={Tabs} />
              <Stack.Screen name="Lesson" component={LessonDetail} />
              <Stack.Screen name="MoveLesson" component={MoveLesson} />
              <Stack.Screen name="Inbox" component={Inbox} />
              <Stack.Screen name="Thread" component={Thread} />
              <Stack.Screen name="Settings" component={Settings} />
              <Stack.Screen name="CalendarFeed" component={CalendarFeed} />
              <Stack.Screen name="DeleteAccount" component={DeleteAccount} />
            </>
          ) : (
            <>
              <Stack.Screen name="Welcome" component={Welcome} />
              <Stack.Screen name="SignIn" component={SignIn} />
              <Stack.Screen name="SignUp" component={SignUp} />
              <Stack.Screen name="ResetPassword" component={ResetPassword} />
            </>
          )}
          {me && me.role !== 'tutor' && (
            <>
              <Stack.Screen name="Tutor" component={TutorDetail} />
              <Stack.Screen name="ConfirmBooking" component={ConfirmBooking} />
              <Stack.Screen name="ConfirmSeries" component={ConfirmSeries} />
              <Stack.Screen name="WeeklySlots" component={WeeklySlots} />
              <Stack.Screen name="TakeBreak" component={TakeBreak} />
              <Stack.Screen name="Notes" component={Notes} />
              <Stack.Screen name="HeldLessons" component={HeldLessons} />
              <Stack.Screen name="TopUp" component={TopUp} />
              <Stack.Screen name="Purchases" component={Purchases} />
              <Stack.Screen name="Purchase" component={PurchaseDetail} />
            </>
          )}
          {me?.role === 'parent' && <Stack.Screen name="Child" component={ChildDetail} />}
          {me?.role === 'tutor' && (
            <>
              <Stack.Screen name="TutorProfile" component={TutorProfile} />
              <Stack.Screen name="Student" component={StudentDetail} />
              <Stack.Screen name="NoteEditor" component={NoteEditor} />
            </>
          )}
        </Stack.Navigator>
      </NavigationContainer>
    </MeContext>
  );
}
