import { Column, corners, Row, Screen, Text, themedStyles } from '@homebell/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const STEPS = ['who', 'when', 'review'] as const;
export type Step = (typeof STEPS)[number];

interface StepScreenProps {
  step: Step;
  footer: ReactNode;
  children: ReactNode;
}

/** One step of Package Setup, under a bar that shows how far along it is. */
export function StepScreen({ step, footer, children }: StepScreenProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'packageSetup' });
  const styles = useStyles();
  const number = STEPS.indexOf(step) + 1;

  return (
    <Screen footer={footer}>
      <Column gap="sm">
        <Row gap="xs">
          {STEPS.map((each, index) => (
            <View key={each} style={[styles.part, index < number && styles.reached]} />
          ))}
        </Row>
        <Row align="baseline">
          <Text variant="heading" grow>
            {t(`steps.${step}`)}
          </Text>
          <Text variant="caption" ink="quiet">
            {t('stepOf', { number, total: STEPS.length })}
          </Text>
        </Row>
      </Column>
      {children}
    </Screen>
  );
}

const useStyles = themedStyles((palette) => ({
  part: { flex: 1, height: 4, borderRadius: corners.round, backgroundColor: palette.border },
  reached: { backgroundColor: palette.action.strong },
}));
