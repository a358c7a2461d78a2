import './configureZod';
import 'expo-sqlite/localStorage/install';
import { registerRootComponent } from 'expo';
import { App } from './App';
import type { Ports } from './services/ports';

/** An entry point imports this before anything else of the app's, because the first two imports prepare the rest. */
export function start(ports: Ports) {
  registerRootComponent(() => <App ports={ports} />);
}
