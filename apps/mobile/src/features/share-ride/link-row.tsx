import { useRevokeShare } from '@homebell/client';
import type { ShareLink } from '@homebell/domain';
import {
  Button,
  Column,
  IconButton,
  Row,
  space,
  Text,
  useHasLargeText,
  useToast,
} from '@homebell/ui';
import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Problem, useFormat } from '../../common/index.ts';

/** Enough to find a link again in the message that it was sent in. */
const ENDING_LENGTH = 4;

export function LinkRow({ link }: { link: ShareLink }) {
  const { t } = useTranslation();
  const format = useFormat();
  const showToast = useToast();
  const revocation = useRevokeShare();
  const isStacked = useHasLargeText();
  const ending = link.url.slice(-ENDING_LENGTH);
  const revoke = () => revocation.mutate(link.id);
  const copy = () =>
    void Clipboard.setStringAsync(link.url).then(() => showToast(t('shareRide.copied')));

  return (
    <Column gap="sm" style={styles.row}>
      <Row gap="none" justify="flex-end" wrap={isStacked} style={styles.nearEdge}>
        <Column gap="none" grow={!isStacked} style={isStacked && styles.ownLine}>
          <Text variant="strong">{format.dayAndTime(link.createdAt)}</Text>
          <Text variant="caption" ink="quiet">
            {t('shareRide.link', { ending })}
          </Text>
        </Column>
        <IconButton
          icon="content-copy"
          ink="action"
          label={t('shareRide.copy', { ending })}
          onPress={copy}
        />
        <Button
          kind="text"
          label={t('shareRide.revoke')}
          aria-label={t('shareRide.revokeLink', { ending })}
          busy={revocation.isPending}
          onPress={revoke}
        />
      </Row>
      <Problem error={revocation.error} onRetry={revoke} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  ownLine: { width: '100%' },
  nearEdge: { marginRight: -space.md },
});
