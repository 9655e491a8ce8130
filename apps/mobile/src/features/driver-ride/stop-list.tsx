import type { Stop } from '@homebell/domain';
import { Column, Icon, type IconName, Row, Text } from '@homebell/ui';
import { useFormat } from '../../common/index.ts';

const STOP_ICONS: Record<Stop['kind'], IconName> = {
  pickup: 'record-circle-outline',
  stop: 'circle-medium',
  dropoff: 'map-marker',
};

export function StopList({ stops }: { stops: Stop[] }) {
  const { time } = useFormat();
  return (
    <Column role="list" gap="sm">
      {stops.map(({ order, kind, label, addressText, doneAt }) => (
        <Row key={order} role="listitem" accessible align="flex-start">
          <Icon
            name={doneAt ? 'check-circle' : STOP_ICONS[kind]}
            ink={doneAt ? 'done' : 'action'}
          />
          <Column gap="none" grow>
            <Text variant="label">{label}</Text>
            <Text variant="caption" ink="quiet">
              {addressText}
            </Text>
          </Column>
          {!!doneAt && (
            <Text variant="caption" ink="quiet">
              {time(doneAt)}
            </Text>
          )}
        </Row>
      ))}
    </Column>
  );
}
