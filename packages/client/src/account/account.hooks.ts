import { useQuery } from '@tanstack/react-query';
import { useWrite } from '../queries/query.hooks.ts';
import { accountApi } from './account.api.ts';

export const useProfile = () => useQuery({ queryKey: ['profile'], queryFn: accountApi.profile });

export const useSendCode = () => useWrite(accountApi.sendCode, []);

export const useAnswerCode = () => useWrite(accountApi.answerCode, []);

export const useSignUp = () => useWrite(accountApi.signUp, ['profile']);

export const useEditProfile = () => useWrite(accountApi.editProfile, ['profile', 'driver']);
