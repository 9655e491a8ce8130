import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type IconName, IconTile } from '../content/icon.tsx';
import { Text } from '../content/text.tsx';
import { Column } from '../layout/flow.tsx';
import { space, type Tone } from '../theme/tokens.ts';

interface StateMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** The buttons for the next step. */
  children?: ReactNode;
}

/** Stands in for content when there is none: an empty list, a failure, a finished task. */
export function StateMessage({ icon, tone, title, message, children }: StateMessageProps) {
  return (
    <Column gap="lg" align="center" justify="center" style={styles.frame}>
      <IconTile icon={icon} tone={tone} size={72} />
      <Column gap="xs" style={styles.measure}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {!!message && (
          <Text ink="quiet" align="center">
            {message}
          </Text>
        )}
      </Column>
      {!!children && (
        <Column gap="sm" style={styles.measure}>
          {children}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, paddingHorizontal: space.lg, paddingVertical: space.xl },
  measure: { width: '100%', maxWidth: 300 },
});
