import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../content/icon.tsx';
import { Text } from '../content/text.tsx';
import { Button, type ButtonProps } from '../controls/button.tsx';
import { Column, Row } from '../layout/flow.tsx';
import { useHasLargeText } from '../theme/text-scale.tsx';
import { corners, space, type Tone } from '../theme/tokens.ts';
import { usePalette } from '../theme/use-palette.ts';
import { useAnnouncement } from './use-announcement.ts';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  action: 'information-outline',
  live: 'access-point',
  done: 'check-circle-outline',
  attention: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** One short next step, beside the message. */
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'busy'>;
  /** Longer or several next steps, under the message. */
  children?: ReactNode;
}

/** A note or a problem, shown in the screen or card that it concerns. */
export function Banner({
  message,
  title,
  tone = 'attention',
  icon,
  action,
  children,
}: BannerProps) {
  const backgroundColor = usePalette()[tone].tint;
  const isError = tone === 'danger';
  useAnnouncement(isError ? [title, message].filter(Boolean).join('. ') : null);
  const hasLargeText = useHasLargeText();
  const button = action && <Button kind="text" tone={tone} {...action} />;

  return (
    <Column style={[styles.banner, { backgroundColor }]}>
      <Row gap="sm">
        <Row accessible role={isError ? 'alert' : undefined} gap="sm" align="flex-start" grow>
          <Icon name={icon ?? ICONS[tone]} size={20} ink={tone} />
          <Column gap="none" grow>
            {!!title && (
              <Text variant="label" ink={tone}>
                {title}
              </Text>
            )}
            <Text variant="caption" ink={tone}>
              {message}
            </Text>
          </Column>
        </Row>
        {button && !hasLargeText && <View style={styles.beside}>{button}</View>}
      </Row>
      {button && hasLargeText && <View style={styles.below}>{button}</View>}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { padding: space.md, borderRadius: corners.control },
  beside: { maxWidth: '45%', marginVertical: -space.md, marginRight: -space.sm },
  below: { alignSelf: 'flex-end', margin: -space.sm, marginTop: -space.md },
});
