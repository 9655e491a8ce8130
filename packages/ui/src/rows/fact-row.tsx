import { StyleSheet } from 'react-native';
import { Text } from '../content/text.tsx';
import { Row } from '../layout/flow.tsx';

interface FactRowProps {
  label: string;
  value: string;
  /** For the line that the others add up to. */
  total?: boolean;
}

/** A label and its value on one line of a card. */
export function FactRow({ label, value, total }: FactRowProps) {
  return (
    <Row accessible align="baseline" justify="space-between">
      <Text variant={total ? 'strong' : 'body'} ink={total ? 'plain' : 'quiet'} grow>
        {label}
      </Text>
      <Text
        variant={total ? 'heading' : 'strong'}
        role={undefined}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '62%' },
});
