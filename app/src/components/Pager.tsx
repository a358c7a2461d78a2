import { StyleSheet } from 'react-native';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

interface PagerProps {
  title: string;
  unit: string;
  onEarlier: (() => void) | false;
  onLater: (() => void) | false;
}

export function Pager({ title, unit, onEarlier, onLater }: PagerProps) {
  return (
    <Row gap={0} style={styles.pager}>
      <Text kind="strong" fill aria-live="polite">
        {title}
      </Text>
      <IconButton
        bare
        label={`Earlier ${unit}`}
        icon="chevron-back"
        disabled={!onEarlier}
        onPress={() => onEarlier && onEarlier()}
      />
      <IconButton
        bare
        label={`Later ${unit}`}
        icon="chevron-forward"
        disabled={!onLater}
        onPress={() => onLater && onLater()}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ pager: { marginRight: -12 } });
