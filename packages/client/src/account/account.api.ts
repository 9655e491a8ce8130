import type {
  CodeAnswer,
  CodeRequest,
  ProfileInput,
  SignIn,
  SignUpInput,
  User,
} from '@homebell/domain';
import { http } from '../connection/http.ts';

export const accountApi = {
  sendCode: (input: CodeRequest) => http.post('/auth/otp', input),
  answerCode: (input: CodeAnswer) => http.post<SignIn>('/auth/verify', input),
  signOut: () => http.post('/auth/sign-out'),
  signUp: (input: SignUpInput) => http.post<User>('/me', input),
  profile: () => http.get<User>('/me'),
  editProfile: (input: ProfileInput) => http.patch<User>('/me', input),
};
