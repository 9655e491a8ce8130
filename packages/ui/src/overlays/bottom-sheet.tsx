import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Text } from '../content/text.tsx';
import { IconButton } from '../controls/icon-button.tsx';
import { Row } from '../layout/flow.tsx';
import { useKit } from '../theme/internal/kit-context.ts';
import { Pinned, Unpinned, useHasLargeText } from '../theme/text-scale.tsx';
import { corners, MOTION_MS, space, TARGET_SIZE, textStyles } from '../theme/tokens.ts';
import { themedStyles, usePalette } from '../theme/use-palette.ts';

export interface BottomSheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Once it has slid away. iOS can present another sheet or a system picker only from then on. */
  onHidden?: () => void;
  /** Pinned under the content, which scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The library reads 0 as "use the default". */
const NO_MOTION_MS = 1;

/** There the library calls a sheet hidden before the system has taken it down. */
const isIos = Platform.OS === 'ios';

export function BottomSheet({ visible, onHidden, ...content }: BottomSheetProps) {
  const { title, onClose } = content;
  const styles = useStyles();
  const { scrim } = usePalette();
  const { windowInsets } = useKit();
  const { height, width } = useSafeAreaFrame();
  const motionMs = useReducedMotion() ? NO_MOTION_MS : MOTION_MS;
  const clearance = { marginTop: windowInsets.top + space.xl, paddingBottom: windowInsets.bottom };

  // A mounted modal listens to the system even while closed, and most sheets are never opened.
  const [wasOpened, setWasOpened] = useState(visible);
  if (visible && !wasOpened) setWasOpened(true);
  if (!wasOpened) return null;

  return (
    <Modal
      isVisible={visible}
      aria-label={title}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={isIos ? undefined : onHidden}
      onDismiss={isIos ? onHidden : undefined}
      backdropColor={scrim}
      backdropOpacity={0.55}
      animationInTiming={motionMs}
      animationOutTiming={motionMs}
      backdropTransitionInTiming={motionMs}
      backdropTransitionOutTiming={motionMs}
      deviceHeight={height}
      deviceWidth={width}
      statusBarTranslucent
      useNativeDriverForBackdrop
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-windowInsets.bottom}
        style={styles.window}
      >
        <View onAccessibilityEscape={onClose} style={[styles.sheet, clearance]}>
          <Unpinned>
            <SheetContent {...content} />
          </Unpinned>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** A title in large text scrolls too, or it would leave no room for a field above the keyboard. */
function SheetContent({ title, onClose, footer, children }: Omit<BottomSheetProps, 'visible'>) {
  const styles = useStyles();
  const { closeLabel } = useKit();
  const titleScrolls = useHasLargeText();
  const [shownHeight, setShownHeight] = useState(Infinity);
  const [fullHeight, setFullHeight] = useState(0);
  const overflows = fullHeight > shownHeight + 1;
  const header = (
    <Row align="flex-start" style={styles.header}>
      <Text variant="heading" numberOfLines={3} grow style={styles.title}>
        {title}
      </Text>
      <IconButton icon="close" ink="quiet" label={closeLabel} onPress={onClose} />
    </Row>
  );
  return (
    <>
      {!titleScrolls && header}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        onLayout={({ nativeEvent }) => setShownHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => setFullHeight(height)}
      >
        {titleScrolls && header}
        <View style={[styles.content, !!footer && styles.aboveFooter]}>{children}</View>
      </ScrollView>
      {!!footer && (
        <Pinned>
          <View style={[styles.footer, overflows && styles.lined]}>{footer}</View>
        </Pinned>
      )}
    </>
  );
}

/** Lets rows run from edge to edge of a sheet. */
export function SheetRows({ children }: { children: ReactNode }) {
  return <View style={useStyles().rows}>{children}</View>;
}

const useStyles = themedStyles((palette) => ({
  modal: { margin: 0 },
  window: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
    backgroundColor: palette.card,
    overflow: 'hidden',
  },
  header: { paddingLeft: space.lg, paddingRight: space.xs, paddingTop: space.md },
  // Its first line is level with the close button, however many follow.
  title: { paddingTop: (TARGET_SIZE - textStyles.heading.lineHeight) / 2 },
  content: { gap: space.md, padding: space.lg, paddingTop: space.sm },
  aboveFooter: { paddingBottom: space.sm },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.md },
  lined: { borderTopWidth: 1, borderTopColor: palette.border },
  rows: { marginHorizontal: -space.lg },
}));
