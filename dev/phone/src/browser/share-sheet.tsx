import { RequestError } from '@homebell/client';
import type { Sharing } from '@homebell/mobile/device/device.types.ts';
import { signedInDownload } from '@homebell/mobile/device/download.ts';
import { createPrompt, type PromptProps } from '@homebell/mobile/device/prompt.tsx';
import { BottomSheet, Text } from '@homebell/ui';

interface SharedItem {
  message?: string;
  url: string;
  fileName?: string;
}

function Sheet({ request: { message, url, fileName }, answer }: PromptProps<SharedItem>) {
  return (
    <BottomSheet visible title="The phone's share sheet" onClose={() => answer(null)}>
      {!!message && <Text>{message}</Text>}
      <Text variant="strong" ink="action">
        <a
          data-testid="shared-item"
          href={url}
          download={fileName}
          target="_blank"
          rel="noreferrer"
          style={{ color: 'inherit' }}
        >
          {fileName ?? url}
        </a>
      </Text>
    </BottomSheet>
  );
}

const [share, ShareSheet] = createPrompt(Sheet);
export { ShareSheet };

export const sharing: Sharing = {
  async link(link) {
    await share(link);
  },

  async pdf({ path, fileName }) {
    const { url, headers } = await signedInDownload(path);
    const reply = await fetch(url, { headers }).catch(() => null);
    if (!reply?.ok) throw new RequestError();
    await share({ url: URL.createObjectURL(await reply.blob()), fileName });
  },
};
