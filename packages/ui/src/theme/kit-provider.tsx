import { type ReactNode, useMemo, useState } from 'react';
import { PaperProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toast } from '../feedback/internal/toast.tsx';
import { KitContext, useKit } from './internal/kit-context.ts';
import { paperThemes } from './internal/paper-theme.ts';
import { useScheme } from './use-palette.ts';

interface KitProviderProps {
  /** The kit has no words of its own. This one names every sheet's close button. */
  closeLabel: string;
  children: ReactNode;
}

export function KitProvider({ closeLabel, children }: KitProviderProps) {
  const theme = paperThemes[useScheme()];
  const [toast, showToast] = useState<string | null>(null);
  const windowInsets = useSafeAreaInsets();
  const kit = useMemo(() => ({ closeLabel, windowInsets, showToast }), [closeLabel, windowInsets]);
  return (
    <PaperProvider theme={theme}>
      <KitContext value={kit}>{children}</KitContext>
      {toast !== null && <Toast key={toast} message={toast} onDone={() => showToast(null)} />}
    </PaperProvider>
  );
}

/** Briefly confirms that something worked. A failure belongs in a `Banner`, where it stays. */
export const useToast = () => useKit().showToast;
