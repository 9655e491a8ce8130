import { drafts } from '../../common/index.ts';
import type { SetupValues } from './setup-values.ts';

export const DRAFT_KEY = 'package';

/** An unpaid order is soon discarded, so the form's draft is kept until the package is paid for. */
export function dropSetupDraft(paidPackageId: string): void {
  if (drafts.read<SetupValues>(DRAFT_KEY)?.id === paidPackageId) drafts.drop(DRAFT_KEY);
}
