import { Avatar, Column, Row, Text, useHasLargeText } from '@homebell/ui';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface ChildHeadingProps {
  child: ComponentProps<typeof Avatar>;
  title: string;
  subtitle: string;
  trailing?: ReactNode;
}

/** Says whose ride or package a card or a screen is about. */
export function ChildHeading({ child, title, subtitle, trailing }: ChildHeadingProps) {
  const wraps = useHasLargeText();
  return (
    <Row wrap={wraps}>
      <Avatar {...child} />
      <Column gap="none" grow style={wraps && styles.wide}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" ink="quiet">
          {subtitle}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Leaves room for an icon beside it, and sends anything wider to the next line.
  wide: { minWidth: '65%' },
});
