import { useChildren } from '@homebell/client';
import { firstName, MAX_CHILDREN } from '@homebell/domain';
import { Avatar, Bone, Chip, Field, Row, TARGET_SIZE } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/use-app-navigation.ts';
import { Problem } from '../queries/problem.tsx';
import { usePickAdded } from './use-pick-added.ts';

interface ChildPickerProps {
  label?: string;
  /** The child's id. */
  value: string | null;
  onChange: (childId: string) => void;
  error?: string;
}

export function ChildPicker({ label, value, onChange, error }: ChildPickerProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const children = useChildren();
  const idForNewChild = usePickAdded(children.data, onChange);

  return (
    <Field label={label ?? t('common.pickers.child')} error={error}>
      {children.isPending && <Bone height={TARGET_SIZE} />}
      {children.isLoadingError && (
        <Problem error={children.error} onRetry={() => void children.refetch()} />
      )}
      {children.data && (
        <Row wrap gap="sm" style={{ rowGap: 0 }}>
          {children.data.map((child) => (
            <Chip
              key={child.id}
              role="radio"
              label={firstName(child.name)}
              aria-label={child.name}
              leading={<Avatar {...child} size={28} />}
              selected={child.id === value}
              onPress={() => onChange(child.id)}
            />
          ))}
          {children.data.length < MAX_CHILDREN && (
            <Chip
              icon="plus"
              label={t('common.pickers.addChild')}
              onPress={() => navigation.navigate('ChildForm', { newId: idForNewChild() })}
            />
          )}
        </Row>
      )}
    </Field>
  );
}
