import { createContext, type PropsWithChildren, use, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

const SCROLLING_LIMIT = 2;
export const PINNED_TEXT_LIMIT = 1.4;

/** Beyond this, two pieces of text no longer fit side by side on a small phone. */
const LARGE_SCALE = 1.3;

const TextScaleContext = createContext({ scale: 1, limit: SCROLLING_LIMIT });

function TextLimit({ limit, children }: PropsWithChildren<{ limit: number }>) {
  const { fontScale } = useWindowDimensions();
  const value = useMemo(() => ({ scale: Math.min(fontScale, limit), limit }), [fontScale, limit]);
  return <TextScaleContext value={value}>{children}</TextScaleContext>;
}

/** Text follows the phone's text size up to double. The app and each sheet start with this. */
export function Unpinned({ children }: PropsWithChildren) {
  return <TextLimit limit={SCROLLING_LIMIT}>{children}</TextLimit>;
}

/** For what doesn't scroll, such as a footer. Its text grows less, which leaves the rest room. */
export function Pinned({ children }: PropsWithChildren) {
  return <TextLimit limit={PINNED_TEXT_LIMIT}>{children}</TextLimit>;
}

/** How many times its usual size text is drawn here, and the most that it could be. */
export const useTextScale = () => use(TextScaleContext);

export const useHasLargeText = () => useTextScale().scale > LARGE_SCALE;
