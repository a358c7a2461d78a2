import type { Role } from '@chalkhour/contract';
import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ComponentType, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Tap, Text } from '@/components';
import { Schedule } from '@/screens/common/Schedule';
import { Balance } from '@/screens/family/Balance';
import { Children } from '@/screens/family/Children';
import { FamilyHome } from '@/screens/family/FamilyHome';
import { FindTutor } from '@/screens/family/FindTutor';
import { Availability } from '@/screens/tutor/Availability';
import { Earnings } from '@/screens/tutor/Earnings';
import { Students } from '@/screens/tutor/Students';
import { TutorHome } from '@/screens/tutor/TutorHome';
import { useMe } from '@/store/session';
import { usePush } from '@/store/usePush';
import { useSync } from '@/store/useSync';
import { themed } from '@/theme';
import { openTarget, type TabName, type TabParams } from './routes';
import { Scene } from './Scene';

const looks = {
  Home: { label: 'Home', icon: 'home' },
  FindTutor: { label: 'Find Tutor', icon: 'search' },
  Schedule: { label: 'Schedule', icon: 'calendar' },
  Balance: { label: 'Balance', icon: 'wallet' },
  Children: { label: 'Children', icon: 'people' },
  Students: { label: 'Students', icon: 'people' },
  Availability: { label: 'Availability', icon: 'time' },
  Earnings: { label: 'Earnings', icon: 'bar-chart' },
} as const;

const screens: Record<Role, Partial<Record<TabName, ComponentType>>> = {
  parent: { Home: FamilyHome, FindTutor, Schedule, Balance, Children },
  student: { Home: FamilyHome, FindTutor, Schedule, Balance },
  tutor: { Home: TutorHome, Schedule, Students, Availability, Earnings },
};

const Tab = createBottomTabNavigator<TabParams>();

/** Lies under every other screen for as long as someone is signed in. */
export function Tabs() {
  const me = useMe();
  useSync(me);
  usePush(me, openTarget);
  return (
    <Tab.Navigator
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <TabBar {...props} />}
    >
      {Object.entries(screens[me.role]).map(([name, component]) => (
        <Tab.Screen key={name} name={name as TabName} component={component} />
      ))}
    </Tab.Navigator>
  );
}

function TabScene({ children }: { children: ReactNode }) {
  return <Scene shown={useIsFocused()}>{children}</Scene>;
}

function TabBar({ state, navigation }: BottomTabBarProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const { label, icon } = looks[name as TabName];
          const selected = index === state.index;
          const colour = selected ? 'ink' : 'muted';
          function open() {
            navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
            if (!selected) navigation.navigate(name);
          }
          return (
            <Tap key={key} role="tab" aria-label={label} aria-selected={selected} onPress={open} style={styles.tab}>
              <Icon name={selected ? icon : `${icon}-outline`} size={23} colour={colour} />
              <Text kind={selected ? 'tinyStrong' : 'tiny'} colour={colour} numberOfLines={1}>
                {label}
              </Text>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    bar: { backgroundColor: palette.page, borderTopWidth: 1, borderColor: palette.track },
    tabs: { flexDirection: 'row' },
    tab: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: 2 },
  }),
);
