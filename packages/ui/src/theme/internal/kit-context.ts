import { createContext, use } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';

interface Kit {
  closeLabel: string;
  /** A sheet covers the whole window, whatever bars surround the screen that opened it. */
  windowInsets: EdgeInsets;
  showToast: (message: string) => void;
}

export const KitContext = createContext<Kit | null>(null);

export function useKit(): Kit {
  const kit = use(KitContext);
  if (!kit) throw new Error('Render this inside <KitProvider>.');
  return kit;
}
