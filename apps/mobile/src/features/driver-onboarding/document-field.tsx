import type { DocumentKind } from '@homebell/domain';
import { Column, corners, type IconName, IconTile, ListRow, RowGroup, Text } from '@homebell/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { PhotoSheet } from '../../common/index.ts';
import type { PickedFile } from '../../device/device.types.ts';

const THUMBNAIL_SIZE = 56;

export const DOCUMENT_ICONS: Record<DocumentKind, IconName> = {
  photo: 'account-box-outline',
  licence: 'card-account-details-outline',
  registration: 'file-document-outline',
};

interface DocumentFieldProps {
  kind: DocumentKind;
  file?: PickedFile;
  /** The server has one from an earlier form. */
  isHeld: boolean;
  error?: string;
  onPick: (file: PickedFile) => void;
}

export function DocumentField({ kind, file, isHeld, error, onPick }: DocumentFieldProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'driverOnboarding' });
  const [isChoosing, setIsChoosing] = useState(false);

  const title = t(`documents.${kind}.title`);
  const hint = isHeld ? t('file.held') : t(`documents.${kind}.hint`);
  const picture = file?.type.startsWith('image/') ? (
    <Image aria-hidden source={{ uri: file.uri }} style={styles.thumbnail} />
  ) : (
    <IconTile
      icon={file ? 'file-check-outline' : DOCUMENT_ICONS[kind]}
      tone={file ? 'done' : 'action'}
      size={THUMBNAIL_SIZE}
    />
  );

  return (
    <Column gap="xs">
      <RowGroup>
        <ListRow
          leading={picture}
          title={title}
          subtitle={file ? t('file.picked') : hint}
          onPress={() => setIsChoosing(true)}
        />
      </RowGroup>
      {!!error && (
        <Text role="alert" variant="caption" ink="danger">
          {error}
        </Text>
      )}
      <PhotoSheet
        visible={isChoosing}
        title={title}
        square={kind === 'photo'}
        allowsFile={kind === 'registration'}
        onPick={onPick}
        onClose={() => setIsChoosing(false)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: corners.card },
});
