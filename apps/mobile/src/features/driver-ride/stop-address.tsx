import type { Stop } from '@homebell/domain';
import { Text } from '@homebell/ui';

/** Goes under the stop's label, so it leaves out a first part that says the same. */
export function StopAddress({ stop, lines }: { stop: Stop; lines?: number }) {
  const [first, ...rest] = stop.addressText.split(', ');
  const address = first === stop.label ? rest.join(', ') : stop.addressText;
  if (!address) return null;
  return (
    <Text variant="caption" ink="quiet" numberOfLines={lines}>
      {address}
    </Text>
  );
}
