import { useRides, useServiceInfo } from '@homebell/client';
import { Chip, Row, Section } from '@homebell/ui';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTestLogins } from '../use-test-logins.ts';
import { pretendedPosition, pretendToBeAt } from './location.ts';

/** In the demo a browser starts in the town centre, where a driver is within reach of offers. */
export function StartInTown() {
  const queryClient = useQueryClient();
  const isDemo = useTestLogins() !== null;
  const centre = useServiceInfo().data?.center;
  useEffect(() => {
    if (!isDemo || !centre || pretendedPosition()) return;
    pretendToBeAt(centre);
    void queryClient.invalidateQueries({ queryKey: ['locationPermission'] });
  }, [isDemo, centre, queryClient]);
  return null;
}

/** Puts this browser in the town centre or at a stop of the next ride, so a driver can be tried. */
export function PositionControl() {
  const area = useServiceInfo().data;
  const stops = useRides({ phase: 'open' }).data?.[0]?.stops ?? [];
  const [here, setHere] = useState(pretendedPosition);
  if (!area) return null;
  return (
    <Section title="Pretend that this phone is at">
      <Row gap="sm" wrap>
        {[{ ...area.center, label: 'The town centre' }, ...stops].map((spot, index) => (
          <Chip
            key={index}
            role="radio"
            label={spot.label}
            selected={spot.lat === here?.lat && spot.lng === here.lng}
            onPress={() => {
              pretendToBeAt(spot);
              setHere(spot);
            }}
          />
        ))}
      </Row>
    </Section>
  );
}
