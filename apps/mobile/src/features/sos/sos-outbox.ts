import { sosApi } from '@homebell/client';
import type { SosInput } from '@homebell/domain';
import { createUserStore } from '../../common/index.ts';
import type { Fix, Locator } from '../../device/device.types.ts';

type Sos = SosInput & { id: string };

/** What the server hasn't confirmed yet. */
export const useSosOutbox = createUserStore<{ unsent: Sos[] }>('sos', { unsent: [] });

function keep(sos: Sos): Sos {
  void useSosOutbox.setState(({ unsent }) => ({
    unsent: [...unsent.filter(({ id }) => id !== sos.id), sos],
  }));
  return sos;
}

/** After any failure it stays in the outbox, and `SosCourier` tries it again. */
function deliver(sos: Sos): void {
  sosApi.raise(sos).then(
    () =>
      useSosOutbox.setState(({ unsent }) => ({ unsent: unsent.filter((kept) => kept !== sos) })),
    () => undefined,
  );
}

export function sendWaitingSos(): void {
  useSosOutbox.getState().unsent.forEach(deliver);
}

/** It goes with whatever position the phone already has. If that is none, a fresh one follows. */
export async function reportSos(sos: Sos, location: Locator): Promise<void> {
  const located = ({ lat, lng }: Fix) => keep({ ...sos, lat, lng });
  keep(sos);

  const recent = await location.lastKnown().catch(() => null);
  deliver(recent ? located(recent) : sos);
  if (recent) return;

  const fresh = await location.current();
  if (fresh) deliver(located(fresh));
}
