import { useRides, useServiceInfo } from '@homebell/client';
import { Chip, Row, Section } from '@homebell/ui';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { pretendToBeAt } from './location.ts';

/** Puts this browser in the town centre or at a stop of the next ride, so a driver can be tried. */
export function PositionControl() {
  const queryClient = useQueryClient();
  const area = useServiceInfo().data;
  const stops = useRides({ phase: 'open' }).data?.[0]?.stops ?? [];
  const [chosen, setChosen] = useState<number>();
  if (!area) return null;
  return (
    <Section title="Pretend that this phone is at">
      <Row gap="sm" wrap>
        {[{ ...area.center, label: 'The town centre' }, ...stops].map((spot, index) => (
          <Chip
            key={index}
            role="radio"
            label={spot.label}
            selected={index === chosen}
            onPress={() => {
              pretendToBeAt(spot);
              setChosen(index);
              void queryClient.invalidateQueries({ queryKey: ['locationPermission'] });
            }}
          />
        ))}
      </Row>
    </Section>
  );
}
