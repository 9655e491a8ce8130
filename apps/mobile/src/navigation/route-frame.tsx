import { Icon, PINNED_TEXT_LIMIT, Row, space, Text, themedStyles } from '@homebell/ui';
import { HeaderHeightContext } from '@react-navigation/elements';
import { type ReactNode, use, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../common/queries/use-is-online.ts';
import { SignedInContext } from '../common/session/signed-in.context.ts';

/** Goes around every screen. It keeps the screen above the keyboard and says when we are offline. */
export function RouteFrame({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const showsDetails = use(SignedInContext) !== null;
  const insets = useSafeAreaInsets();
  const headerHeight = use(HeaderHeightContext) ?? 0;
  const statusBarHeight = headerHeight > 0 ? 0 : insets.top;

  return (
    // The keyboard covers the home bar, so the room left for that is taken back.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight - insets.bottom}
      style={styles.frame}
    >
      {!isOnline && (
        <Row gap="sm" style={[styles.offline, { paddingTop: statusBarHeight + space.sm }]}>
          <Icon name="cloud-off-outline" size={18} ink="attention" />
          <Text
            announced
            variant="label"
            ink="attention"
            maxFontSizeMultiplier={PINNED_TEXT_LIMIT}
            grow
          >
            {t(showsDetails ? 'common.offline' : 'common.offlineAtStart')}
          </Text>
        </Row>
      )}
      <Covered top={headerHeight > 0 || !isOnline}>{children}</Covered>
    </KeyboardAvoidingView>
  );
}

interface CoveredProps {
  top?: boolean;
  bottom?: boolean;
  children: ReactNode;
}

/** Takes away the insets that a bar already clears, so a screen pads by whatever insets it reads. */
export function Covered({ top, bottom, children }: CoveredProps) {
  const insets = useSafeAreaInsets();
  const left = useMemo(
    () => ({ ...insets, top: top ? 0 : insets.top, bottom: bottom ? 0 : insets.bottom }),
    [insets, top, bottom],
  );
  return <SafeAreaInsetsContext value={left}>{children}</SafeAreaInsetsContext>;
}

const useStyles = themedStyles((palette) => ({
  frame: { flex: 1, backgroundColor: palette.ground },
  offline: {
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
    backgroundColor: palette.attention.tint,
  },
}));
