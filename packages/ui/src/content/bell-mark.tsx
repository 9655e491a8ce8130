import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { palettes } from '../theme/tokens.ts';

const ROOF = 'M18 43 48 18l30 25';
const BELL =
  'M48 35c-9 0-15 6.8-15 15.5V58l-3.8 5.8c-1 1.5.1 3.2 1.8 3.2h34c1.7 0 2.8-1.7 1.8-3.2L63 58v-7.5C63 41.8 57 35 48 35z';
const CLAPPER = 'M41.5 70.5a6.5 6.5 0 0 0 13 0z';

/** Homebell's mark, the same in light and dark. */
export function BellMark({ size = 72 }: { size?: number }) {
  const { action, onStrong, bell } = palettes.light;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={26} fill={action.strong} />
        <Path
          d={ROOF}
          fill="none"
          stroke={onStrong}
          strokeWidth={7}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Path d={BELL} fill={bell} />
        <Path d={CLAPPER} fill={bell} />
      </Svg>
    </View>
  );
}
