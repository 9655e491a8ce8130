import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from '../theme/tokens.ts';

interface FlowProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the rest of its parent. */
  grow?: boolean;
}

export function Column({ gap = 'md', align, justify, grow, style, ...rest }: FlowProps) {
  const flow = { gap: gap === 'none' ? 0 : space[gap], alignItems: align, justifyContent: justify };
  return <View style={[flow, grow && { flex: 1 }, style]} {...rest} />;
}

export function Row({ align = 'center', wrap, style, ...rest }: FlowProps & { wrap?: boolean }) {
  const flow: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column align={align} style={[flow, style]} {...rest} />;
}
