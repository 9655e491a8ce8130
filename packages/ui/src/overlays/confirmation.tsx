import { Text } from '../content/text.tsx';
import { Button } from '../controls/button.tsx';
import { BottomSheet, type BottomSheetProps } from './bottom-sheet.tsx';

interface ConfirmationProps extends Omit<BottomSheetProps, 'footer'> {
  message?: string;
  /** Both labels name their outcome: "Delete place" and "Keep it", never "Yes" and "No". */
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  busy?: boolean;
  /** Such as while the cost is still being read. */
  disabled?: boolean;
}

/** Asks before something that can't be undone. It stays open until its owner closes it. */
export function Confirmation(props: ConfirmationProps) {
  const { message, confirmLabel, cancelLabel, onConfirm, busy, disabled, children, ...sheet } =
    props;
  const buttons = (
    <>
      <Button label={confirmLabel} busy={busy} disabled={disabled} onPress={onConfirm} />
      <Button kind="text" label={cancelLabel} disabled={busy} onPress={sheet.onClose} />
    </>
  );
  return (
    <BottomSheet {...sheet} footer={buttons}>
      {!!message && <Text ink="quiet">{message}</Text>}
      {children}
    </BottomSheet>
  );
}
