import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { columnWidth, largeText, target, themed } from '@/theme';
import { Grid, Row, Strip } from './Layout';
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

/** With `columns`, the chips are equal cells of a grid. */
export function MultiChips<Value>({
  options,
  value = [],
  onChange,
  columns,
  ...labelled
}: Choice<Value, Value[]> & { columns?: number }) {
  const toggle = (one: Value) =>
    onChange(value.includes(one) ? value.filter((other) => other !== one) : [...value, one]);
  const group = {
    role: 'group' as const,
    'aria-label': labelled.label,
    children: options.map((option) => (
      <Chip
        key={option.label}
        role="checkbox"
        shape={columns ? 'cell' : 'pill'}
        label={option.label}
        chosen={value.includes(option.value)}
        onPress={() => toggle(option.value)}
      />
    )),
  };
  return (
    <Labelled {...labelled}>
      {columns ? <Grid columns={columns} gap={3} {...group} /> : <Row wrap gap={8} {...group} />}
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
