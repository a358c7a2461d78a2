import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton } from './Button';
import { Column, Spread } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  action?: ComponentProps<typeof TextButton> | false;
  children?: ReactNode;
}

export function Section({ title, action, children }: Props) {
  return (
    <Column gap={10} style={styles.section}>
      <Spread>
        <Text kind="section" heading={2}>
          {title}
        </Text>
        {action && (
          <View style={styles.action}>
            <TextButton colour="accentText" {...action} />
          </View>
        )}
      </Spread>
      {children}
    </Column>
  );
}

export interface LabelledProps {
  label?: string;
  hint?: string;
  error?: string;
}

/** A control with its label above, and its error or a hint below. */
export function Labelled({ label, hint, error, children }: LabelledProps & { children?: ReactNode }) {
  return (
    <Column gap={6}>
      {!!label && <Text kind="label">{label}</Text>}
      {children}
      {!!error && (
        <Text kind="detail" colour="red" role="alert">
          {error}
        </Text>
      )}
      {!error && !!hint && <Text kind="detail">{hint}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: 6 },
  action: { marginVertical: -10 },
});
