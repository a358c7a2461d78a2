import { Scene } from './Scene';
import type { StackViewProps } from './StackView';

export function StackView({ scenes }: StackViewProps) {
  return scenes.map(({ key, content }, index) => (
    <Scene key={key} shown={index === scenes.length - 1}>
      {content}
    </Scene>
  ));
}
