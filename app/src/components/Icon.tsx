import Ionicons from '@expo/vector-icons/Ionicons';
import { usePalette, type Colour } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;
export const iconFont = Ionicons.font;

/** Hidden from screen readers, which would otherwise read its glyph as part of a control's name. */
export function Icon({ name, size = 20, colour = 'ink' }: { name: IconName; size?: number; colour?: Colour }) {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[colour]} />;
}

export const Chevron = () => <Icon name="chevron-forward" size={18} colour="faint" />;
