import { usePlaces } from '@homebell/client';
import { BottomSheet, Button, haptics, Icon, IconButton, TARGET_SIZE, Text } from '@homebell/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { TouchableRipple } from 'react-native-paper';
import {
  NestedReorderableList,
  reorderItems,
  useReorderableDrag,
} from 'react-native-reorderable-list';
import type { Binding } from '../../common/index.ts';
import type { StopChoice } from './ride-values.ts';
import { HOLD_TO_DRAG_MS, RouteRow } from './route-row.tsx';

/** A drag starts just after the hold, which leaves scrolling and the swipe back alone. */
const afterHold = () => Gesture.Pan().activateAfterLongPress(HOLD_TO_DRAG_MS + 20);

export function StopList({ value: stops, onChange }: Binding<StopChoice[]>) {
  const [panGesture] = useState(afterHold);
  const move = (from: number, to: number) => onChange(reorderItems(stops, from, to));

  return (
    <NestedReorderableList
      data={stops}
      keyExtractor={({ key }) => key}
      scrollEnabled={false}
      panGesture={panGesture}
      onReorder={({ from, to }) => move(from, to)}
      renderItem={({ item, index }) => (
        <StopRow
          placeId={item.placeId}
          index={index}
          count={stops.length}
          onChange={(placeId) =>
            onChange(stops.map((stop) => (stop === item ? { ...stop, placeId } : stop)))
          }
          onMove={(to) => move(index, to)}
          onRemove={() => onChange(stops.filter((stop) => stop !== item))}
        />
      )}
    />
  );
}

interface Position {
  index: number;
  count: number;
  onMove: (to: number) => void;
}

interface StopRowProps extends Position {
  placeId: string;
  onChange: (placeId: string) => void;
  onRemove: () => void;
}

function StopRow({ placeId, onChange, onRemove, ...position }: StopRowProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'quickRide.route' });
  const drag = useReorderableDrag();
  const place = usePlaces().data?.find(({ id }) => id === placeId)?.label ?? '';
  const number = position.index + 1;
  const isMovable = position.count > 1;

  function lift() {
    haptics.select();
    drag();
  }

  return (
    <RouteRow
      label={t('stop', { number })}
      marker={number}
      value={placeId}
      onChange={onChange}
      onHold={isMovable ? lift : undefined}
    >
      <IconButton icon="close" ink="quiet" label={t('remove', { place })} onPress={onRemove} />
      {isMovable && <Handle {...position} place={place} onHold={lift} />}
    </RouteRow>
  );
}

/** Held, it drags its stop. Tapped, it offers the same moves as buttons, for a screen reader too. */
function Handle({
  place,
  index,
  count,
  onMove,
  onHold,
}: Position & { place: string; onHold: () => void }) {
  const { t } = useTranslation('translation', { keyPrefix: 'quickRide.route' });
  const [isOpen, setOpen] = useState(false);
  const label = t('reorder', { place });

  const moveTo = (to: number) => ({
    disabled: to < 0 || to >= count,
    onPress: () => {
      setOpen(false);
      onMove(to);
      AccessibilityInfo.announceForAccessibility(t('moved', { place, number: to + 1 }));
    },
  });

  return (
    <>
      <TouchableRipple
        role="button"
        aria-label={label}
        delayLongPress={HOLD_TO_DRAG_MS}
        onLongPress={onHold}
        onPress={() => setOpen(true)}
        style={styles.handle}
      >
        <Icon name="drag-horizontal-variant" size={24} />
      </TouchableRipple>
      <BottomSheet visible={isOpen} title={label} onClose={() => setOpen(false)}>
        <Button kind="tinted" icon="arrow-up" label={t('earlier')} {...moveTo(index - 1)} />
        <Button kind="tinted" icon="arrow-down" label={t('later')} {...moveTo(index + 1)} />
        <Text variant="caption" ink="quiet" align="center">
          {t('dragHint')}
        </Text>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: TARGET_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
