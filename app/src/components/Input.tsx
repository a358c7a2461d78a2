import { terms } from '@chalkhour/contract';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { fonts, themed, usePalette } from '@/theme';
import { IconButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Labelled, type LabelledProps } from './Section';
import { Tap } from './Tap';
import { Text } from './Text';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keyboard and autofill for each kind of text. */
const kinds = {
  text: {},
  name: { autoComplete: 'name', autoCapitalize: 'words', autoCorrect: false },
  email: { ...verbatim, autoComplete: 'email', inputMode: 'email' },
  password: { ...verbatim, autoComplete: 'current-password' },
  newPassword: { ...verbatim, autoComplete: 'new-password' },
  url: { ...verbatim, inputMode: 'url' },
  digits: { inputMode: 'numeric' },
} satisfies Record<string, TextInputProps>;

export interface InputProps extends TextInputProps, LabelledProps {
  ref?: Ref<TextInput>;
  label: string;
  unlabelled?: boolean;
  kind?: keyof typeof kinds;
  icon?: IconName;
  lines?: number;
  end?: ReactNode;
  /** Makes the return key move on. */
  onNext?(): void;
}

export function Input({
  label,
  unlabelled,
  hint,
  error,
  kind = 'text',
  icon,
  lines,
  end,
  onNext,
  onBlur,
  ...input
}: InputProps) {
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const secret = kind === 'password' || kind === 'newPassword';
  return (
    <Labelled
      label={unlabelled ? undefined : label}
      hint={kind === 'newPassword' ? `At least ${terms.shortestPassword} characters` : hint}
      error={error}
    >
      <View style={[styles.box, focused && styles.focused, !!error && styles.wrong]}>
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          secureTextEntry={secret && !revealed}
          multiline={!!lines}
          placeholderTextColor={palette.muted}
          selectionColor={palette.accent}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, !!lines && [styles.lines, { height: 24 + lines * fonts.body.style.lineHeight }]]}
          {...kinds[kind]}
          {...(onNext && { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: onNext })}
          {...input}
        />
        {secret && (
          <IconButton
            bare
            label={revealed ? 'Hide what you typed' : 'Show what you typed'}
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {end}
      </View>
    </Labelled>
  );
}

interface PickerProps {
  label: string;
  value: string;
  icon?: IconName;
  verb?: string;
  onPress(): void;
}

/** Looks like a field, and opens a sheet to pick from. */
export function PickerField({ label, value, icon, verb, onPress }: PickerProps) {
  const styles = useStyles();
  return (
    <Tap
      aria-label={`${label}: ${value}${verb ? `. ${verb}` : ''}`}
      onPress={onPress}
      style={[styles.box, styles.picker]}
    >
      {icon && <Icon name={icon} size={18} />}
      <Text kind="lead" colour="ink" fill>
        {value}
      </Text>
      {!!verb && <Text kind="cell">{verb}</Text>}
    </Tap>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    box: {
      minHeight: 50,
      paddingLeft: 12,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      borderRadius: 8,
      borderWidth: 2,
      borderColor: palette.field,
      backgroundColor: palette.field,
    },
    focused: { borderColor: palette.ink },
    wrong: { borderColor: palette.red },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 46,
      paddingRight: 12,
      color: palette.ink,
      fontFamily: fonts.body.style.fontFamily,
      // Safari on a phone zooms in on any input smaller than 16.
      fontSize: fonts.name.style.fontSize,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    lines: { paddingVertical: 12, textAlignVertical: 'top' },
    picker: { flexGrow: 1, paddingRight: 12, paddingVertical: 6 },
  }),
);
