import { Button, type ButtonProps } from '@homebell/ui';
import { Problem } from '../queries/problem.tsx';

interface SubmitButtonProps extends Omit<ButtonProps, 'onPress' | 'busy'> {
  form: { submit: () => void; busy: boolean; problem: unknown };
}

/** A form's footer: its button, and above it why the last try failed. */
export function SubmitButton({ form, ...button }: SubmitButtonProps) {
  return (
    <>
      <Problem error={form.problem} onRetry={form.submit} />
      <Button {...button} busy={form.busy} onPress={form.submit} />
    </>
  );
}
