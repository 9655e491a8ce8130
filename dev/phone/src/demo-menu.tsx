import { useDevice } from '@homebell/mobile/device/device.context.tsx';
import { startSession } from '@homebell/mobile/session';
import {
  Banner,
  BottomSheet,
  corners,
  Icon,
  ListRow,
  SheetRows,
  Text,
  themedStyles,
} from '@homebell/ui';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, useState } from 'react';
import { Pressable } from 'react-native';
import { devApi, type TestLogin } from './dev.api.ts';
import { useTestLogins } from './use-test-logins.ts';

/** A tab at the screen's edge with the demo's logins and controls. With no demo there is no tab. */
export function DemoMenu({ isSignedIn, children }: PropsWithChildren<{ isSignedIn: boolean }>) {
  const styles = useStyles();
  const logins = useTestLogins();
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);

  if (!logins) return null;
  const title = isSignedIn ? 'Demo controls' : 'Test logins';
  if (isOpen) {
    return (
      <BottomSheet visible title={title} onClose={close}>
        {isSignedIn ? <SkipAhead onDone={close} /> : <Logins logins={logins} onDone={close} />}
        {isSignedIn && children}
      </BottomSheet>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={title}
      onPress={() => setOpen(true)}
      style={[styles.tab, isSignedIn && styles.belowHeader]}
    >
      <Icon name="flask-outline" size={16} ink="onStrong" />
      {!isSignedIn && (
        <Text variant="small" ink="onStrong">
          {title}
        </Text>
      )}
    </Pressable>
  );
}

function Logins({ logins, onDone }: { logins: TestLogin[]; onDone: () => void }) {
  const { tokenStore } = useDevice();
  const signIn = useMutation({
    mutationFn: async (phone: string) => startSession(tokenStore, await devApi.signIn(phone)),
    onSuccess: onDone,
  });
  return (
    <>
      <SheetRows>
        {logins
          .filter(({ role }) => role !== 'agent')
          .map(({ role, name, phone, about }) => (
            <ListRow
              key={phone}
              icon={role === 'driver' ? 'steering' : 'account-child-outline'}
              title={name}
              subtitle={about}
              onPress={() => signIn.mutate(phone)}
            />
          ))}
      </SheetRows>
      {signIn.error && <Banner message={signIn.error.message} />}
    </>
  );
}

function SkipAhead({ onDone }: { onDone: () => void }) {
  const queryClient = useQueryClient();
  const skip = useMutation({
    mutationFn: devApi.skipToNextRide,
    onSuccess: () => queryClient.invalidateQueries().then(onDone),
  });
  return (
    <>
      <SheetRows>
        <ListRow
          icon="fast-forward-outline"
          title="Skip to the next ride"
          subtitle={skip.isPending ? 'Skipping…' : "Moves the server's clock forward."}
          onPress={skip.isPending ? undefined : () => skip.mutate()}
        />
      </SheetRows>
      {skip.error && <Banner message={skip.error.message} />}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  tab: {
    position: 'absolute',
    top: '7%',
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    height: 44,
    paddingHorizontal: 4,
    borderTopLeftRadius: corners.control,
    borderBottomLeftRadius: corners.control,
    backgroundColor: palette.neutral.strong,
    opacity: 0.85,
  },
  belowHeader: { top: '13%' },
}));
