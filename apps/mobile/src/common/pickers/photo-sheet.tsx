import { Banner, BottomSheet, Button, ListRow, SheetRows } from '@homebell/ui';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device.context.tsx';
import type { PhotoRequest, PickedFile } from '../../device/device.types.ts';
import { Problem } from '../queries/problem.tsx';

interface PhotoSheetProps {
  visible: boolean;
  title: string;
  square?: boolean;
  onPick: (photo: PickedFile) => void;
  onClose: () => void;
  /** Further rows. */
  children?: ReactNode;
}

/** Camera or library. The system's picker opens over the sheet, which closes once there is a photo. */
export function PhotoSheet({ square, onPick, children, ...sheet }: PhotoSheetProps) {
  const { t } = useTranslation();
  const { files, openSettings } = useDevice();

  const picking = useMutation({
    async mutationFn(source: PhotoRequest['source']) {
      if (source === 'camera' && (await files.requestCamera()) !== 'granted') return 'refused';
      const photo = await files.pickPhoto({ source, square });
      if (!photo) return 'dismissed';
      onPick(photo);
      sheet.onClose();
      return 'picked';
    },
  });

  return (
    <BottomSheet {...sheet}>
      <SheetRows>
        <ListRow
          icon="camera-outline"
          title={t('common.photo.take')}
          onPress={() => picking.mutate('camera')}
        />
        <ListRow
          icon="image-outline"
          title={t('common.photo.choose')}
          onPress={() => picking.mutate('library')}
        />
        {children}
      </SheetRows>
      {picking.data === 'refused' && (
        <Banner message={t('common.photo.cameraRefused')}>
          <Button
            kind="tinted"
            tone="attention"
            label={t('common.openSettings')}
            onPress={() => void openSettings()}
          />
        </Banner>
      )}
      <Problem error={picking.error} />
    </BottomSheet>
  );
}
