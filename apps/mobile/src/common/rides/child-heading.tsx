import { Avatar, Column, Row, Text } from '@homebell/ui';
import type { ComponentProps, ReactNode } from 'react';

interface ChildHeadingProps {
  child: ComponentProps<typeof Avatar>;
  title: string;
  subtitle: string;
  trailing?: ReactNode;
}

/** Says whose ride or package a card or a screen is about. */
export function ChildHeading({ child, title, subtitle, trailing }: ChildHeadingProps) {
  return (
    <Row>
      <Avatar {...child} />
      <Column gap="none" grow>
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
