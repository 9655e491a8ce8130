import { type ReactNode, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toast } from '../feedback/internal/toast.tsx';
import { KitContext, useKit } from './internal/kit-context.ts';
import { paperThemes } from './internal/paper-theme.ts';
import { SchemeContext } from './internal/scheme-context.ts';
import { Unpinned } from './text-scale.tsx';

interface KitProviderProps {
  /** The kit has no words of its own. This one names every sheet's close button. */
  closeLabel: string;
  children: ReactNode;
}

export function KitProvider({ closeLabel, children }: KitProviderProps) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [toast, showToast] = useState<string | null>(null);
  const windowInsets = useSafeAreaInsets();
  const kit = useMemo(() => ({ closeLabel, windowInsets, showToast }), [closeLabel, windowInsets]);
  return (
    <SchemeContext value={scheme}>
      <PaperProvider theme={paperThemes[scheme]}>
        <KitContext value={kit}>
          <Unpinned>{children}</Unpinned>
        </KitContext>
        {toast !== null && <Toast key={toast} message={toast} onDone={() => showToast(null)} />}
      </PaperProvider>
    </SchemeContext>
  );
}

/** Briefly confirms that something worked. A failure belongs in a `Banner`, where it stays. */
export const useToast = () => useKit().showToast;
