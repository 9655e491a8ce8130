import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type SignInParams = {
  Phone: undefined;
  Code: { phone: string };
};

export type SignInProps<Name extends keyof SignInParams> = NativeStackScreenProps<
  SignInParams,
  Name
>;
