import type { ReactNode } from 'react';

export interface SceneProps {
  shown: boolean;
  children: ReactNode;
}

/** On a phone, react-native-screens hides the screens that are out of view. */
export const Scene = ({ children }: SceneProps) => children;
