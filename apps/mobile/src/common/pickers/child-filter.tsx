import { type Child, firstName } from '@homebell/domain';
import { Avatar, Chip, ChipStrip } from '@homebell/ui';
import { useTranslation } from 'react-i18next';

interface ChildFilterProps {
  family: Child[];
  value: string | undefined;
  onChange: (childId: string | undefined) => void;
}

/** Narrows a screen to one child. It is also the key to the children's colours. */
export function ChildFilter({ family, value, onChange }: ChildFilterProps) {
  const { t } = useTranslation();
  const choices = [undefined, ...family.map(({ id }) => id)];
  return (
    <ChipStrip chosenIndex={choices.indexOf(value)}>
      <Chip
        role="radio"
        label={t('common.pickers.everyone')}
        selected={!value}
        onPress={() => onChange(undefined)}
      />
      {family.map((child) => (
        <Chip
          key={child.id}
          role="radio"
          label={firstName(child.name)}
          leading={<Avatar {...child} size={28} />}
          selected={child.id === value}
          onPress={() => onChange(child.id)}
        />
      ))}
    </ChipStrip>
  );
}
