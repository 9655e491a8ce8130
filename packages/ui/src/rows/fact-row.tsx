import { StyleSheet } from 'react-native';
import { Text } from '../content/text.tsx';
import { Row } from '../layout/flow.tsx';
import { useHasLargeText } from '../theme/text-scale.tsx';

interface FactRowProps {
  label: string;
  value: string;
  /** For the line that the others add up to. */
  total?: boolean;
}

/** A label and its value on one line of a card. In large text a long value goes underneath. */
export function FactRow({ label, value, total }: FactRowProps) {
  const wraps = useHasLargeText();
  return (
    <Row accessible align="baseline" justify="space-between" wrap={wraps} style={styles.row}>
      <Text variant={total ? 'strong' : 'body'} ink={total ? 'plain' : 'quiet'} grow={!wraps}>
        {label}
      </Text>
      <Text variant={total ? 'heading' : 'strong'} role={undefined} style={!wraps && styles.beside}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  beside: { maxWidth: '62%', textAlign: 'right' },
});
