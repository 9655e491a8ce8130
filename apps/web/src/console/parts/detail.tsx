import { Box, Group, Paper, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from './detail.module.css';

interface DetailHeaderProps {
  leading: ReactNode;
  title: string;
  badges?: ReactNode;
  subtitle: ReactNode;
  /** The actions. */
  children?: ReactNode;
}

export function DetailHeader({ leading, title, badges, subtitle, children }: DetailHeaderProps) {
  return (
    <Group gap="md">
      <Group flex="1 1 16rem" miw={0} wrap="nowrap">
        {leading}
        <Box miw={0}>
          <Group style={{ gap: '0 8px' }}>
            <Title order={2} miw={0}>
              {title}
            </Title>
            {badges}
          </Group>
          <Text size="sm" c="dimmed">
            {subtitle}
          </Text>
        </Box>
      </Group>
      <Group gap="sm">{children}</Group>
    </Group>
  );
}

/** As many side by side as there is room for. */
export function Columns({ children }: { children: ReactNode }) {
  return <div className={classes.columns}>{children}</div>;
}

export function Card({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Paper component="section" aria-label={title} p="lg">
      <Title order={3} c="dimmed" mb="md">
        {title}
      </Title>
      {children}
    </Paper>
  );
}

export function MapCard({ children }: { children: ReactNode }) {
  return (
    <Paper h="clamp(18rem, 40vh, 28rem)" flex="none" style={{ overflow: 'hidden' }}>
      {children}
    </Paper>
  );
}

/** Values by their labels. An empty value is left out. */
export function Facts({ facts }: { facts: Record<string, ReactNode> }) {
  return (
    <dl className={classes.facts}>
      {Object.entries(facts)
        .filter(([, value]) => Boolean(value))
        .map(([label, value]) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
    </dl>
  );
}
