import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { target, themed, usePalette, type Colour } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

const looks = {
  main: { fill: 'ink', text: 'page', edge: 'ink' },
  solid: { fill: 'ink', text: 'page', edge: 'ink' },
  outline: { fill: 'page', text: 'ink', edge: 'line' },
  accent: { fill: 'accent', text: 'onAccent', edge: 'accent' },
  danger: { fill: 'red', text: 'page', edge: 'red' },
  disabled: { fill: 'field', text: 'muted', edge: 'field' },
} as const;

interface Pressed {
  label: string;
  /** A fuller name for screen readers, where the label leans on what is around it. */
  name?: string;
  disabled?: boolean;
  onPress(): void;
}

export interface ButtonProps extends Pressed {
  look?: Exclude<keyof typeof looks, 'disabled'>;
  icon?: IconName;
  busy?: boolean;
}

export function Button({ label, name, look = 'solid', icon, busy, disabled, onPress }: ButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  const { fill, text, edge } = looks[disabled ? 'disabled' : look];
  return (
    <Tap
      aria-label={name ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        (look === 'main' || look === 'danger') && styles.main,
        { backgroundColor: palette[fill], borderColor: palette[edge] },
      ]}
    >
      {busy ? <ActivityIndicator aria-hidden color={palette[text]} /> : icon && <Icon name={icon} colour={text} />}
      <Text kind="strong" colour={text} centred style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

export function TextButton({ label, name, colour = 'ink', ...props }: Pressed & { colour?: Colour }) {
  const styles = useStyles();
  return (
    <Tap aria-label={name} style={styles.text} {...props}>
      <Text kind="control" colour={props.disabled ? 'muted' : colour} centred>
        {label}
      </Text>
    </Tap>
  );
}

export function IconButton({
  label,
  icon,
  dot,
  bare,
  ...props
}: Pressed & { icon: IconName; dot?: boolean; bare?: boolean }) {
  const styles = useStyles();
  return (
    <Tap aria-label={label} style={[styles.round, !bare && styles.filled]} {...props}>
      <Icon name={icon} size={21} colour={props.disabled ? 'line' : 'ink'} />
      {dot && <View style={styles.dot} />}
    </Tap>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    button: {
      minHeight: 50,
      minWidth: 92,
      paddingHorizontal: 12,
      paddingVertical: 8,
      borderRadius: 8,
      borderWidth: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 8,
    },
    main: { minHeight: 54, borderRadius: 14 },
    label: { flexShrink: 1 },
    text: { minHeight: target, minWidth: target, maxWidth: '100%', borderRadius: 8, justifyContent: 'center' },
    round: { width: target, height: target, borderRadius: target / 2, alignItems: 'center', justifyContent: 'center' },
    filled: { backgroundColor: palette.card },
    dot: {
      position: 'absolute',
      top: 8,
      right: 9,
      width: 10,
      height: 10,
      borderRadius: 5,
      backgroundColor: palette.accent,
    },
  }),
);
