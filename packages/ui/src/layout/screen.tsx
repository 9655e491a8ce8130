import { type ReactNode, type Ref, useState } from 'react';
import { FlatList, type FlatListProps, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../content/text.tsx';
import { Pinned, useTextScale } from '../theme/text-scale.tsx';
import { space, TARGET_SIZE } from '../theme/tokens.ts';
import { themedStyles, usePalette } from '../theme/use-palette.ts';
import { Column, Row } from './flow.tsx';

/** The most characters of a large title that fit across a small phone. */
const LONG_TITLE = 17;

type Refresh = () => Promise<unknown>;

interface ScreenProps {
  /** A tab's large title. A stack screen gets its title from its route. */
  title?: string;
  subtitle?: string;
  /** Sits beside the title. */
  action?: ReactNode;
  /** Pinned under the content, and above the keyboard. */
  footer?: ReactNode;
  onRefresh?: Refresh;
  /** Turn this off around a `ScreenList`, which scrolls and pads itself. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  action,
  footer,
  onRefresh,
  scroll = true,
  scrollRef,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(onRefresh);

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      {!!title && (
        <Pinned>
          <TitleBar title={title} subtitle={subtitle} action={action} />
        </Pinned>
      )}
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
        >
          {children}
        </ScrollView>
      ) : (
        <Column gap="none" grow>
          {children}
        </Column>
      )}
      {!!footer && (
        <Pinned>
          <View style={styles.footer}>{footer}</View>
        </Pinned>
      )}
    </View>
  );
}

function TitleBar({
  title = '',
  subtitle,
  action,
}: Pick<ScreenProps, 'title' | 'subtitle' | 'action'>) {
  const styles = useStyles();
  const isLong = title.length * useTextScale().scale > LONG_TITLE;
  return (
    <Row style={styles.header}>
      <Column gap="none" justify="center" grow style={styles.titles}>
        <Text variant={isLong ? 'heading' : 'title'} numberOfLines={1}>
          {title}
        </Text>
        {!!subtitle && <Text ink="quiet">{subtitle}</Text>}
      </Column>
      {action}
    </Row>
  );
}

interface ScreenListProps<Item> extends Omit<FlatListProps<Item>, 'onRefresh'> {
  onRefresh?: Refresh;
}

/** A virtualised list with a screen's padding. */
export function ScreenList<Item>({ onRefresh, ...list }: ScreenListProps<Item>) {
  const styles = useStyles();
  return (
    <FlatList
      contentContainerStyle={[styles.content, styles.list]}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(onRefresh)}
      {...list}
    />
  );
}

/** Spins for the user's own pull only, never for a refresh in the background. */
function usePullToRefresh(onRefresh?: Refresh) {
  const palette = usePalette();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const refresh = () => {
    setRefreshing(true);
    void onRefresh().finally(() => setRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={palette.action.strong}
      colors={[palette.action.strong]}
      progressBackgroundColor={palette.card}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.ground },
  header: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.sm },
  titles: { minHeight: TARGET_SIZE },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg, paddingTop: space.sm },
  list: { gap: space.md },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
}));
