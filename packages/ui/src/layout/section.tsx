import type { ReactNode } from 'react';
import { Text } from '../content/text.tsx';
import { Column, Row } from './flow.tsx';

interface SectionProps {
  title: string;
  /** Sits at the end of the title's line. */
  action?: ReactNode;
  /** Small print under the content. */
  note?: string;
  children?: ReactNode;
}

export function Section({ title, action, note, children }: SectionProps) {
  return (
    <Column gap="sm">
      <Row>
        <Text role="heading" variant="label" ink="quiet" grow>
          {title}
        </Text>
        {action}
      </Row>
      {children !== undefined && <Column>{children}</Column>}
      {!!note && (
        <Text variant="caption" ink="quiet">
          {note}
        </Text>
      )}
    </Column>
  );
}
