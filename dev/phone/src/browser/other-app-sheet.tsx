import type { LatLng } from '@homebell/domain';
import { createPrompt, type PromptProps } from '@homebell/mobile/device/prompt.tsx';
import { BottomSheet, Text } from '@homebell/ui';

function Sheet({ request, answer }: PromptProps<{ app: string; message: string }>) {
  return (
    <BottomSheet visible title={`The phone's ${request.app} app`} onClose={() => answer(null)}>
      <Text ink="quiet">{request.message}</Text>
    </BottomSheet>
  );
}

const [openApp, OtherAppSheet] = createPrompt(Sheet);
export { OtherAppSheet };

export async function openNavigation({ lat, lng }: LatLng): Promise<void> {
  await openApp({ app: 'navigation', message: `Directions to ${lat}, ${lng}.` });
}

export async function openSettings(): Promise<void> {
  await openApp({
    app: 'Settings',
    message: "In a browser, change this site's permissions from the address bar.",
  });
}
