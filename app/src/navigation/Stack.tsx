import {
  createNavigatorFactory,
  StackActions,
  StackRouter,
  useNavigationBuilder,
  type NavigatorTypeBagBase,
  type TypedNavigator,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { StackParams } from './routes';
import { StackView } from './StackView';

function StackNavigator({ children }: { children: ReactNode }) {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(StackRouter, { children });
  return (
    <NavigationContent>
      <StackView
        scenes={state.routes.map(({ key }) => ({ key, content: descriptors[key]?.render() }))}
        onDismiss={(source, count) => navigation.dispatch({ ...StackActions.pop(count), source, target: state.key })}
      />
    </NavigationContent>
  );
}

interface StackTypes extends NavigatorTypeBagBase {
  ParamList: StackParams;
  Navigator: typeof StackNavigator;
}

export const Stack: TypedNavigator<StackTypes> = createNavigatorFactory(StackNavigator)();
