import '@mantine/core/styles.layer.css';
import { MantineProvider } from '@mantine/core';
import { BrowserRouter } from 'react-router';
import { renderPage } from '../common/render-page.tsx';
import { Console } from './console.tsx';
import { connectConsole, queryClient } from './session/session.ts';
import { theme, tokenVariables } from './theme.ts';

connectConsole();
renderPage(
  queryClient,
  <MantineProvider theme={theme} cssVariablesResolver={tokenVariables} defaultColorScheme="auto">
    {/* In a transition, a queue that opens its top item can undo the click that was leaving it. */}
    <BrowserRouter basename="/console" useTransitions={false}>
      <Console />
    </BrowserRouter>
  </MantineProvider>,
);
