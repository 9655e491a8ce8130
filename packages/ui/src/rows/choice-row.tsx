import { TouchableRipple } from 'react-native-paper';
import { Icon } from '../content/icon.tsx';
import { haptics } from '../feedback/haptics.ts';
import { ListRow, type RowContent } from './list-row.tsx';

interface ChoiceRowProps extends RowContent {
  selected: boolean;
  onPress: () => void;
}

/** One of several rows, of which one is chosen. */
export function ChoiceRow({ selected, onPress, ...content }: ChoiceRowProps) {
  const choose = () => {
    haptics.select();
    onPress();
  };
  const mark = selected ? (
    <Icon name="check-circle" size={24} ink="action" />
  ) : (
    <Icon name="circle-outline" size={24} />
  );
  return (
    <TouchableRipple role="radio" aria-checked={selected} onPress={choose}>
      <ListRow {...content} trailing={mark} />
    </TouchableRipple>
  );
}
