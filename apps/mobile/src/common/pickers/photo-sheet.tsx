import { BottomSheet, ListRow, SheetRows } from '@homebell/ui';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device.context.tsx';
import type { PhotoRequest, PickedFile } from '../../device/device.types.ts';
import { SettingsBanner } from '../permissions/settings-banner.tsx';
import { Problem } from '../queries/problem.tsx';

type Source = PhotoRequest['source'] | 'file';

interface PhotoSheetProps {
  visible: boolean;
  title: string;
  square?: boolean;
  /** For a document, which may also be a PDF or an image among the phone's files. */
  allowsFile?: boolean;
  onPick: (photo: PickedFile) => void;
  onClose: () => void;
  /** Further rows. */
  children?: ReactNode;
}

/** Camera or library. The sheet goes first: iOS can't take it down under a picker that is closing. */
export function PhotoSheet({ square, allowsFile, onPick, children, ...sheet }: PhotoSheetProps) {
  const { t } = useTranslation();
  const { files } = useDevice();
  const [chosen, setChosen] = useState<Source | null>(null);

  const choosing = useMutation({
    async mutationFn(source: Source) {
      if (source === 'camera' && (await files.requestCamera()) !== 'granted') return 'refused';
      setChosen(source);
      sheet.onClose();
      return 'chosen';
    },
  });
  const picking = useMutation({
    mutationFn: (source: Source) =>
      source === 'file' ? files.pickDocument() : files.pickPhoto({ source, square }),
    onSuccess: (photo) => photo && onPick(photo),
  });

  function openPicker() {
    if (chosen) picking.mutate(chosen);
    setChosen(null);
  }

  return (
    <>
      <BottomSheet {...sheet} onHidden={openPicker}>
        <SheetRows>
          <ListRow
            icon="camera-outline"
            title={t('common.photo.take')}
            onPress={() => choosing.mutate('camera')}
          />
          <ListRow
            icon="image-outline"
            title={t('common.photo.choose')}
            onPress={() => choosing.mutate('library')}
          />
          {allowsFile && (
            <ListRow
              icon="file-pdf-box"
              title={t('common.photo.file')}
              onPress={() => choosing.mutate('file')}
            />
          )}
          {children}
        </SheetRows>
        {choosing.data === 'refused' && (
          <SettingsBanner message={t('common.photo.cameraRefused')} />
        )}
      </BottomSheet>
      <Problem error={choosing.error ?? picking.error} />
    </>
  );
}
