import { createContext, use } from 'react';
import type { CreditBilling } from './billing';
import type { PushChannel } from './push';

/** What an entry point hands the app. */
export interface Ports {
  billing: CreditBilling;
  push: PushChannel;
}

export const PortsContext = createContext<Ports | null>(null);

export function usePorts() {
  const ports = use(PortsContext);
  if (!ports) throw new Error('usePorts needs <App> above it');
  return ports;
}
