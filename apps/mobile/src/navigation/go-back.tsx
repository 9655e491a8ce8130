import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppNavigation } from './use-app-navigation.ts';

/** What a screen renders once its subject has been deleted, on this phone or another. */
export function GoBack() {
  const navigation = useAppNavigation();
  useFocusEffect(useCallback(() => navigation.goBack(), [navigation]));
  return null;
}
