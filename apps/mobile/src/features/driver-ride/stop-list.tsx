import type { Stop } from '@homebell/domain';
import { Column, Icon, type IconName, Row, Text } from '@homebell/ui';
import { useFormat } from '../../common/index.ts';
import { restOfAddress } from '../../common/rides/rest-of-address.ts';

const STOP_ICONS: Record<Stop['kind'], IconName> = {
  pickup: 'record-circle-outline',
  stop: 'circle-medium',
  dropoff: 'map-marker',
};

/** A ride's stops in full, with the done ones ticked. `brief` cuts each text to one line. */
export function StopList({ stops, brief }: { stops: Stop[]; brief?: boolean }) {
  const { time } = useFormat();
  const lines = brief ? 1 : undefined;
  return (
    <Column role="list" gap="sm">
      {stops.map((stop) => (
        <Row key={stop.order} role="listitem" accessible align="flex-start">
          <Icon
            name={stop.doneAt ? 'check-circle' : STOP_ICONS[stop.kind]}
            ink={stop.doneAt ? 'done' : 'action'}
          />
          <Column gap="none" grow>
            <Text variant="label" numberOfLines={lines}>
              {stop.label}
            </Text>
            <Text variant="caption" ink="quiet" numberOfLines={lines}>
              {restOfAddress(stop)}
            </Text>
          </Column>
          {!!stop.doneAt && (
            <Text variant="caption" ink="quiet">
              {time(stop.doneAt)}
            </Text>
          )}
        </Row>
      ))}
    </Column>
  );
}
