import { RequestError, serverNow, useAnswerCode, useSendCode } from '@homebell/client';
import { formatPhone, SIGN_IN_CODE_LENGTH } from '@homebell/domain';
import { Button, Column, haptics, Screen, Text, useToast } from '@homebell/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Problem, useNow } from '../../common/index.ts';
import { startSession } from '../../common/session/session.ts';
import { useDevice } from '../../device/device.context.tsx';
import { CodeCells } from './code-cells.tsx';
import type { SignInProps } from './sign-in.types.ts';

const RESEND_AFTER_SECONDS = 30;

export function CodeScreen({ route }: SignInProps<'Code'>) {
  const { phone } = route.params;
  const { t } = useTranslation();
  const { tokenStore } = useDevice();
  const answer = useAnswerCode((signIn) => startSession(tokenStore, signIn));
  // Each round gets fresh, empty cells.
  const [round, setRound] = useState(0);
  const isRefused = RequestError.isRefusal(answer.error);

  function check(code = '') {
    if (code.length < SIGN_IN_CODE_LENGTH || answer.isPending) return;
    const onError = (error: Error) => {
      haptics.warn();
      if (RequestError.isRefusal(error)) setRound(round + 1);
    };
    answer.mutate({ phone, code }, { onError });
  }

  function enter(code: string) {
    if (answer.isError) answer.reset();
    check(code);
  }

  function startAgain() {
    answer.reset();
    setRound(round + 1);
  }

  return (
    <Screen>
      <Column gap="xs">
        <Text variant="title">{t('signIn.code.title')}</Text>
        <Text ink="quiet">
          {t('signIn.code.sentTo', { length: SIGN_IN_CODE_LENGTH })}{' '}
          <Text variant="strong">{formatPhone(phone)}</Text>
        </Text>
      </Column>
      <CodeCells key={round} isWrong={isRefused} onChange={enter} />
      <Problem error={answer.error} onRetry={() => check(answer.variables?.code)} />
      <ResendButton phone={phone} isChecking={answer.isPending} onSent={startAgain} />
    </Screen>
  );
}

interface ResendButtonProps {
  phone: string;
  isChecking: boolean;
  onSent: () => void;
}

function ResendButton({ phone, isChecking, onSent }: ResendButtonProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const sendCode = useSendCode();
  const [sentAt, setSentAt] = useState(serverNow);
  const waitedMs = useNow(1000).getTime() - sentAt.getTime();
  const seconds = RESEND_AFTER_SECONDS - Math.floor(waitedMs / 1000);

  function resend() {
    const onSuccess = () => {
      setSentAt(serverNow());
      toast(t('signIn.code.resent'));
      onSent();
    };
    sendCode.mutate({ phone }, { onSuccess });
  }

  const wait = seconds > 0 ? t('signIn.code.resendIn', { seconds }) : null;
  return (
    <>
      <Problem error={sendCode.error} />
      <Button
        kind="text"
        label={isChecking ? t('signIn.code.checking') : (wait ?? t('signIn.code.resend'))}
        disabled={wait !== null}
        busy={isChecking || sendCode.isPending}
        onPress={resend}
      />
    </>
  );
}
