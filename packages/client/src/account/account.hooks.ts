import type { CodeAnswer, SignIn } from '@homebell/domain';
import { useQuery } from '@tanstack/react-query';
import { useWrite } from '../queries/query.hooks.ts';
import { accountApi } from './account.api.ts';

export const useProfile = () => useQuery({ queryKey: ['profile'], queryFn: accountApi.profile });

export const useSendCode = () => useWrite(accountApi.sendCode, []);

/** `keepSignIn` stores the token, and its failure is the write's failure. */
export const useAnswerCode = (keepSignIn?: (signIn: SignIn) => Promise<void>) =>
  useWrite(async (answer: CodeAnswer) => {
    const signIn = await accountApi.answerCode(answer);
    await keepSignIn?.(signIn);
    return signIn;
  }, []);

export const useSignUp = () => useWrite(accountApi.signUp, ['profile']);

export const useEditProfile = () => useWrite(accountApi.editProfile, ['profile', 'driver']);
