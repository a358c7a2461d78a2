import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { columnWidth, largeText, target, themed } from '@/theme';
import { Row, Strip } from './Layout';
import { Labelled, type LabelledProps } from './Section';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
}

export const optionsOf = <Value,>(all: readonly Value[], name: (value: Value) => string = String) =>
  all.map((value): Option<Value> => ({ value, label: name(value) }));

interface ChipProps extends Omit<TapProps, 'children'> {
  label: string;
  chosen: boolean;
  shape?: 'pill' | 'cell' | 'segment';
}

export function Chip({ label, chosen, shape = 'pill', role = 'radio', ...props }: ChipProps) {
  const styles = useStyles();
  return (
    <Tap role={role} aria-checked={chosen} style={[styles.chip, styles[shape], chosen && styles.chosen]} {...props}>
      <Text
        kind={shape === 'cell' ? 'cell' : 'control'}
        colour={chosen ? 'page' : props.disabled ? 'faint' : 'ink'}
        numberOfLines={shape === 'segment' ? 2 : 1}
        centred
      >
        {label}
      </Text>
    </Tap>
  );
}

interface Choice<Value, Chosen = Value> extends LabelledProps {
  label: string;
  options: readonly Option<NoInfer<Value>>[];
  value: Chosen | undefined;
  onChange(value: NoInfer<Chosen>): void;
}

interface ChipsProps<Value> extends Choice<Value> {
  /** Keeps to one line on a phone. */
  scroll?: boolean;
  unlabelled?: boolean;
}

export function Chips<Value>({ label, options, value, onChange, scroll, unlabelled, ...notes }: ChipsProps<Value>) {
  // A mouse cannot drag a strip sideways.
  const narrow = useWindowDimensions().width <= columnWidth;
  const group = {
    role: 'radiogroup' as const,
    'aria-label': label,
    children: options.map((option, index) => (
      <Chip key={index} label={option.label} chosen={option.value === value} onPress={() => onChange(option.value)} />
    )),
  };
  return (
    <Labelled label={unlabelled ? undefined : label} {...notes}>
      {scroll && narrow ? <Strip {...group} /> : <Row wrap gap={8} {...group} />}
    </Labelled>
  );
}

export function MultiChips<Value>({ options, value = [], onChange, ...labelled }: Choice<Value, Value[]>) {
  return (
    <Labelled {...labelled}>
      <Row wrap gap={8} role="group" aria-label={labelled.label}>
        {options.map((option) => {
          const chosen = value.includes(option.value);
          const toggled = chosen ? value.filter((other) => other !== option.value) : [...value, option.value];
          return (
            <Chip
              key={option.label}
              role="checkbox"
              label={option.label}
              chosen={chosen}
              onPress={() => onChange(toggled)}
            />
          );
        })}
      </Row>
    </Labelled>
  );
}

export function Segmented<Value>({ label, options, value, onChange, onCard }: Choice<Value> & { onCard?: boolean }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.segments, onCard && styles.onCard]}>
      {options.map((option, index) => (
        <Chip
          key={index}
          shape="segment"
          label={option.label}
          chosen={option.value === value}
          onPress={() => option.value !== value && onChange(option.value)}
        />
      ))}
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    chip: {
      minHeight: target,
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: palette.line,
      backgroundColor: palette.card,
    },
    pill: { minWidth: target, maxWidth: 270, borderRadius: 30, paddingHorizontal: 15, paddingVertical: 4 },
    cell: { borderRadius: 10 },
    segment: {
      flex: largeText ? undefined : 1,
      borderRadius: 8,
      borderWidth: 0,
      padding: 4,
      backgroundColor: 'transparent',
    },
    chosen: { backgroundColor: palette.ink, borderColor: palette.ink },
    segments: {
      flexDirection: largeText ? 'column' : 'row',
      padding: 3,
      borderRadius: 11,
      backgroundColor: palette.card,
    },
    onCard: { backgroundColor: palette.page },
  }),
);
