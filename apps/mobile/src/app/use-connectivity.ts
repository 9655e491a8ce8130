import { areaApi, RequestError } from '@homebell/client';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useIsOnline } from '../common/queries/use-is-online.ts';
import { queryClient } from '../common/session/session.ts';

const PROBE_EVERY_MS = 4000;

function probeServer(): void {
  areaApi.serviceInfo().then(
    () => onlineManager.setOnline(true),
    () => undefined,
  );
}

/**
 * Tells react-query when the app is in front, and when it is online. Online means that our server
 * answers: a lost network or an unanswered read ends it, and only a reply brings it back.
 */
export function useConnectivity(): void {
  const isOnline = useIsOnline();

  useEffect(() => {
    // Android keeps this code running after the app is closed, and iOS may start it unseen.
    focusManager.setFocused(AppState.currentState !== 'background');
    const watch = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
    });
    return () => watch.remove();
  }, []);

  useEffect(() => {
    // Its own check would poll a Google host.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) onlineManager.setOnline(false);
      else if (!onlineManager.isOnline()) probeServer();
    });
  }, []);

  useEffect(() => {
    return queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'error') return;
      if (RequestError.hasCode(event.action.error, 'unreachable')) onlineManager.setOnline(false);
    });
  }, []);

  useEffect(() => {
    if (isOnline) return;
    const timer = setInterval(probeServer, PROBE_EVERY_MS);
    return () => clearInterval(timer);
  }, [isOnline]);
}
