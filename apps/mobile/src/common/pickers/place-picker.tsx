import { type FieldProps, type IconName, PickerField } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { type PlaceChoice, usePlaceSheet } from './place-sheet.tsx';

interface PlacePickerProps extends PlaceChoice, FieldProps {
  icon?: IconName;
}

export function PlacePicker({
  icon = 'map-marker-outline',
  hint,
  error,
  ...choice
}: PlacePickerProps) {
  const { t } = useTranslation();
  const { open, sheet, place } = usePlaceSheet(choice);
  return (
    <>
      <PickerField
        label={choice.label}
        hint={hint}
        error={error}
        icon={icon}
        text={place?.label}
        detail={place?.addressText}
        placeholder={t('common.pickers.choosePlace')}
        onPress={open}
      />
      {sheet}
    </>
  );
}
