import { Avatar, IconTile, ListRow, RowGroup } from '@homebell/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoSheet } from '../../common/index.ts';
import type { PickedFile } from '../../device/device.types.ts';

const PHOTO_SIZE = 64;

interface ChildPhotoFieldProps {
  name: string;
  colorIndex?: number;
  url?: string | null;
  onChange: (photo: PickedFile | null) => void;
}

export function ChildPhotoField({ name, colorIndex, url, onChange }: ChildPhotoFieldProps) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const picture = url ? (
    <Avatar name={name} colorIndex={colorIndex} photoUrl={url} size={PHOTO_SIZE} />
  ) : (
    <IconTile icon="camera-plus-outline" size={PHOTO_SIZE} />
  );

  function remove() {
    onChange(null);
    setIsChoosing(false);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          leading={picture}
          title={t(url ? 'children.form.changePhoto' : 'children.form.addPhoto')}
          subtitle={t('children.form.photoHint')}
          onPress={() => setIsChoosing(true)}
        />
      </RowGroup>
      <PhotoSheet
        visible={isChoosing}
        title={t('children.form.photo')}
        square
        onPick={onChange}
        onClose={() => setIsChoosing(false)}
      >
        {!!url && (
          <ListRow
            icon="trash-can-outline"
            tone="neutral"
            title={t('children.form.removePhoto')}
            onPress={remove}
          />
        )}
      </PhotoSheet>
    </>
  );
}
