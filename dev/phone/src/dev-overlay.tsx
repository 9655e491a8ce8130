import { useSessionStatus } from '@homebell/mobile/session';
import type { PropsWithChildren } from 'react';
import { DemoMenu } from './demo-menu.tsx';
import { SmsBanner } from './sms-banner.tsx';
import { PaymentSheet } from './test-billing.tsx';

/** Its children are further controls for the demo menu. */
export function DevOverlay({ children }: PropsWithChildren) {
  const isSignedIn = useSessionStatus() === 'signedIn';
  return (
    <>
      <DemoMenu isSignedIn={isSignedIn}>{children}</DemoMenu>
      {!isSignedIn && <SmsBanner />}
      <PaymentSheet />
    </>
  );
}
