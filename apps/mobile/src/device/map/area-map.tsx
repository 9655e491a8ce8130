import type { LatLng, Ping, Stop } from '@homebell/domain';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useDevice } from '../device.context.tsx';

interface AreaMapProps {
  /** What the map shows, for a screen reader. */
  label: string;
  stops?: Pick<Stop, 'lat' | 'lng' | 'kind' | 'label'>[];
  /** An encoded polyline. The part behind the car fades. */
  route?: string | null;
  car?: Omit<Ping, 'at'> | null;
  /** What the camera keeps in view: by default everything drawn, or else the whole area. */
  focus?: LatLng[];
  /** How much of the map lies under other views. */
  insets?: { top?: number; bottom?: number };
  /** A picture that takes no touches, for use in a scrolling screen. */
  still?: boolean;
  /** Shows a pin in the centre, and reports where it points after each move. */
  onPinMoved?: (point: LatLng) => void;
  style?: StyleProp<ViewStyle>;
}

export function AreaMap({ label, onPinMoved, style }: AreaMapProps) {
  const { MapCanvas } = useDevice();
  return (
    <View aria-label={label} style={style}>
      <MapCanvas onMoved={onPinMoved} />
    </View>
  );
}
