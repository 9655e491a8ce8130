import '@fontsource-variable/nunito/index.css';
import './base.css';
import { type QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { TOKEN_STYLES } from './token-styles.ts';

export function renderPage(queryClient: QueryClient, page: ReactNode): void {
  const container = document.getElementById('page');
  if (!container) throw new Error('The HTML has no #page.');
  createRoot(container).render(
    <StrictMode>
      <style>{TOKEN_STYLES}</style>
      <QueryClientProvider client={queryClient}>{page}</QueryClientProvider>
    </StrictMode>,
  );
}
