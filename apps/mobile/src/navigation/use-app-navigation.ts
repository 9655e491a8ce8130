import { CommonActions, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';
import type { StackParams, TabParams } from './route.types.ts';

export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<StackParams>>();

/** Closes the screens that cover the tabs, and shows one tab. */
export function useOpenTab() {
  const navigation = useAppNavigation();
  return useCallback(
    <Name extends keyof TabParams>(screen: Name, params?: TabParams[Name]) =>
      navigation.dispatch(CommonActions.navigate('Tabs', { screen, params }, { pop: true })),
    [navigation],
  );
}
