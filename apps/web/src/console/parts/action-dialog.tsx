import { type AgentNote, TEXT_RULES } from '@homebell/domain';
import { Button, Group, Modal, Stack, Text, Textarea } from '@mantine/core';
import { useForm, type UseFormReturnType } from '@mantine/form';
import { useDisclosure } from '@mantine/hooks';
import { useMutation } from '@tanstack/react-query';
import { createContext, type ReactNode, use } from 'react';
import { obeying } from './field-rules.ts';
import { Problem } from './query-view.tsx';

const CloseContext = createContext(() => {});

interface ActionDialogProps {
  label: string;
  title: string;
  /** Whether to show the button. An open dialog stays, to say why its action was refused. */
  isOffered?: boolean;
  isMain?: boolean;
  /** An `ActionForm`. It starts afresh each time the dialog opens. */
  children: ReactNode;
}

/** A button, and the dialog in which its action is confirmed. */
export function ActionDialog({
  label,
  title,
  isOffered = true,
  isMain,
  children,
}: ActionDialogProps) {
  const [isOpen, { open, close }] = useDisclosure();
  return (
    <>
      {isOffered && (
        <Button variant={isMain ? 'filled' : 'light'} onClick={open}>
          {label}
        </Button>
      )}
      <Modal opened={isOpen} onClose={close} title={title} closeOnClickOutside={false}>
        <CloseContext value={close}>{children}</CloseContext>
      </Modal>
    </>
  );
}

interface ActionFormProps<Values> {
  form: UseFormReturnType<Values>;
  /** What the action will do. */
  effect: string;
  submitLabel: string;
  onSubmit: (values: Values) => Promise<unknown>;
  children?: ReactNode;
}

export function ActionForm<Values>({
  form,
  effect,
  submitLabel,
  onSubmit,
  children,
}: ActionFormProps<Values>) {
  const close = use(CloseContext);
  const action = useMutation({
    mutationFn: (values: Values) => onSubmit(values),
    onSuccess: close,
  });
  return (
    <form noValidate onSubmit={form.onSubmit((values) => action.mutate(values))}>
      <Stack gap="lg">
        <Text c="dimmed">{effect}</Text>
        {children}
        <Problem error={action.error} />
        <Group justify="end" gap="sm">
          <Button variant="subtle" onClick={close}>
            Go back
          </Button>
          <Button type="submit" loading={action.isPending}>
            {submitLabel}
          </Button>
        </Group>
      </Stack>
    </form>
  );
}

interface NoteFormProps extends Omit<ActionFormProps<AgentNote>, 'form'> {
  noteLabel: string;
}

/** The form of an action that needs only a note. */
export function NoteForm({ noteLabel, children, ...action }: NoteFormProps) {
  const form = useForm<AgentNote>({
    initialValues: { note: '' },
    validate: { note: obeying(TEXT_RULES.reason) },
  });
  return (
    <ActionForm form={form} {...action}>
      {children}
      {/* The dialog places the focus only as it opens, and a form may come after that. */}
      <Textarea
        label={noteLabel}
        minRows={3}
        autoFocus
        data-autofocus
        {...form.getInputProps('note')}
      />
    </ActionForm>
  );
}
