import { MAX_STARS } from '@homebell/domain';
import { corners, haptics, Icon, Row, TARGET_SIZE } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import type { Binding } from '../../common/index.ts';

const COUNTS = Array.from({ length: MAX_STARS }, (_, index) => index + 1);

function Star({ isLit, size }: { isLit: boolean; size: number }) {
  return (
    <Icon name={isLit ? 'star' : 'star-outline'} ink={isLit ? 'action' : 'quiet'} size={size} />
  );
}

export function Stars({ value }: { value: number }) {
  return (
    <Row gap="none">
      {COUNTS.map((count) => (
        <Star key={count} isLit={count <= value} size={22} />
      ))}
    </Row>
  );
}

export function StarPicker({ label, value, onChange }: Binding<number> & { label: string }) {
  const { t } = useTranslation();

  function choose(count: number) {
    haptics.select();
    onChange(count);
  }

  return (
    <Row role="radiogroup" aria-label={label} gap="xs" justify="center">
      {COUNTS.map((count) => (
        <TouchableRipple
          key={count}
          role="radio"
          aria-label={t('history.rating.stars', { count })}
          aria-checked={count === value}
          borderless
          onPress={() => choose(count)}
          style={styles.target}
        >
          <Star isLit={count <= value} size={38} />
        </TouchableRipple>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.round,
  },
});
