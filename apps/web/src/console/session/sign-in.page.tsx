import { useAnswerCode, useSendCode } from '@homebell/client';
import { SIGN_IN_CODE_LENGTH, TEXT_RULES } from '@homebell/domain';
import { Button, Center, Paper, Stack, Text, TextInput, Title } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useState } from 'react';
import { Mark } from '../../common/parts.tsx';
import { obeying } from '../parts/field-rules.ts';
import { Problem } from '../parts/query-view.tsx';
import { startSession } from './session.ts';

const digitsIn = (typed: string) => typed.replace(/\D/g, '');

export function SignInPage() {
  const [textedPhone, setTextedPhone] = useState<string | null>(null);
  return (
    <Center component="main" mih="100dvh" p="lg">
      <Paper w={400} p="xxl">
        <Stack align="center" gap="xs" mb="xl">
          <Mark size={64} />
          <Title mt="sm">Homebell support</Title>
          <Text c="dimmed" ta="center">
            {textedPhone ? "We've texted a code to" : 'Sign in to start your shift.'}
          </Text>
          {textedPhone && <Text fw={700}>{textedPhone}</Text>}
        </Stack>
        {textedPhone ? (
          <CodeForm phone={textedPhone} onBack={() => setTextedPhone(null)} />
        ) : (
          <PhoneForm onSent={setTextedPhone} />
        )}
      </Paper>
    </Center>
  );
}

function PhoneForm({ onSent }: { onSent: (phone: string) => void }) {
  const send = useSendCode();
  const form = useForm({
    initialValues: { phone: '' },
    validate: { phone: obeying(TEXT_RULES.phone) },
  });
  return (
    <form
      onSubmit={form.onSubmit((input) =>
        send.mutate(input, { onSuccess: () => onSent(input.phone) }),
      )}
    >
      <Stack gap="lg">
        <TextInput
          label="Phone number"
          type="tel"
          autoComplete="tel"
          autoFocus
          {...form.getInputProps('phone')}
        />
        <Problem error={send.error} />
        <Button type="submit" loading={send.isPending}>
          Send code
        </Button>
      </Stack>
    </form>
  );
}

function CodeForm({ phone, onBack }: { phone: string; onBack: () => void }) {
  const answer = useAnswerCode();
  const form = useForm({
    initialValues: { code: '' },
    validate: {
      code: (typed) =>
        digitsIn(typed).length === SIGN_IN_CODE_LENGTH
          ? null
          : `The code has ${SIGN_IN_CODE_LENGTH} digits.`,
    },
  });
  const submit = form.onSubmit(({ code }) =>
    answer.mutate(
      { phone, code: digitsIn(code) },
      { onSuccess: ({ token }) => startSession(token) },
    ),
  );
  return (
    <form onSubmit={submit}>
      <Stack gap="lg">
        <TextInput
          label="Code"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          {...form.getInputProps('code')}
        />
        <Problem error={answer.error} />
        <Stack gap="sm">
          <Button type="submit" loading={answer.isPending}>
            Sign in
          </Button>
          <Button variant="subtle" onClick={onBack}>
            Start again
          </Button>
        </Stack>
      </Stack>
    </form>
  );
}
