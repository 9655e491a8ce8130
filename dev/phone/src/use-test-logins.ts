import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { devApi, type TestLogin } from './dev.api.ts';

/** Null on a server that runs no demo. One that is restarting is asked again once it is back. */
export function useTestLogins(): TestLogin[] | null {
  const [logins, setLogins] = useState<TestLogin[] | null>(null);
  useEffect(() => {
    const ask = () => void devApi.logins().then(setLogins, () => {});
    ask();
    return onlineManager.subscribe(ask);
  }, []);
  return logins;
}
