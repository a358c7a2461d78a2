import { screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { navigationRef } from '@/navigation/routes';
import { tours } from '../browser/support/tour';
import { openApp, tap } from './support/phone';

const stops = Object.entries(tours).flatMap(([who, { user = null, stops }]) =>
  stops.map((stop) => ({ who, user, ...stop })),
);

// A browser forgives text outside <Text>, which breaks a phone.
const holdsLooseText = ({ type, children }) =>
  typeof type === 'string' && type !== 'Text' && children.some((child) => typeof child === 'string');

test.each(stops)('the $who’s $name draws', async ({ user, path, act }) => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`chalkhour://app/${path}`);
  jest.spyOn(Linking, 'addEventListener').mockReturnValue({ remove() {} });
  await openApp({ user });
  await act?.({ tap, pick: (name) => tap(name, 'radio') });

  expect(navigationRef.getCurrentRoute().path).toBe(`app/${path}`);
  expect(screen.UNSAFE_root.findAll(holdsLooseText).map(({ type }) => type)).toEqual([]);
  const top = within(screen.UNSAFE_getAllByType(ScreenStackItem).at(-1));
  expect(top.queryAllByRole('progressbar').length).toBe(0);
  expect(top.queryAllByText(/can’t be shown/).length).toBe(0);
});
