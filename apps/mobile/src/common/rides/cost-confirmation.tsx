import type { CancellationConsent, CancellationCost } from '@homebell/domain';
import { Bone, Confirmation } from '@homebell/ui';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Problem } from '../queries/problem.tsx';
import { CancellationCostNote } from './cancellation-cost.tsx';

interface CostConfirmationProps {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
  cost: UseQueryResult<CancellationCost>;
  /** The write that `onConfirm` starts. */
  write: { isPending: boolean; error: unknown; reset: () => void };
  onConfirm: (consent: CancellationConsent) => void;
  onClose: () => void;
  onHidden?: () => void;
  /** More about what would be cancelled. */
  children?: ReactNode;
}

/**
 * Asks before a cancellation, with its exact cost. The fee on show goes with the answer, so if it
 * has changed the server refuses, and the sheet asks again with the new one.
 */
export function CostConfirmation(props: CostConfirmationProps) {
  const { cost, write, onConfirm, onClose, onHidden, children, ...sheet } = props;

  function readAgain() {
    if (write.error) write.reset();
    void cost.refetch();
  }

  return (
    <Confirmation
      {...sheet}
      busy={write.isPending}
      disabled={!cost.isSuccess}
      onConfirm={() => cost.data && onConfirm({ expectedFeeMinor: cost.data.feeMinor })}
      onHidden={write.error ? write.reset : onHidden}
      // It stays until the answer comes, so that a refusal is never missed.
      onClose={() => write.isPending || onClose()}
    >
      {cost.isError ? (
        <Problem error={cost.error} onRetry={readAgain} />
      ) : (
        <Problem error={write.error} />
      )}
      {cost.isPending && <Bone height={22} />}
      {cost.data && <CancellationCostNote cost={cost.data} />}
      {children}
    </Confirmation>
  );
}
