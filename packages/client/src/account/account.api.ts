import type {
  CodeAnswer,
  CodeRequest,
  ProfileInput,
  SignIn,
  SignUpInput,
  User,
} from '@homebell/domain';
import { http } from '../connection/http.ts';
import { RequestError } from '../connection/request.error.ts';

function nullWithoutRole(error: unknown): null {
  if (error instanceof RequestError && (error.status === 403 || error.status === 404)) return null;
  throw error;
}

export const accountApi = {
  sendCode: (input: CodeRequest) => http.post('/auth/otp', input),
  answerCode: (input: CodeAnswer) => http.post<SignIn>('/auth/verify', input),
  signOut: () => http.post('/auth/sign-out'),
  signUp: (input: SignUpInput) => http.post<User>('/me', input),
  /** Null until a role is chosen. */
  profile: () => http.get<User>('/me').catch(nullWithoutRole),
  editProfile: (input: ProfileInput) => http.patch<User>('/me', input),
};
