import { Card, Column, IconTile, Row, shadows, space, Text } from '@homebell/ui';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { devApi } from './dev.api.ts';

const POLL_MS = 1000;

/** Shows each text message that the dev server sends from now on, until it is tapped away. */
export function SmsBanner() {
  const { top } = useSafeAreaInsets();
  const { data: text } = useQuery({
    queryKey: ['dev', 'sms'],
    queryFn: () => devApi.newestText(),
    refetchInterval: POLL_MS,
    gcTime: 0,
  });
  const [seenText, setSeenText] = useState<string>();
  if (seenText === undefined && text !== undefined) setSeenText(text);

  if (!text || text === seenText) return null;
  return (
    <View style={[styles.banner, { top: top + space.sm }]}>
      <Card onPress={() => setSeenText(text)} style={styles.floating}>
        <Row>
          <IconTile icon="message-text" tone="done" />
          <Column gap="none" grow>
            <Text variant="label">Messages</Text>
            <Text variant="caption" testID="sms">
              {text}
            </Text>
          </Column>
        </Row>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', left: space.sm, right: space.sm },
  floating: { boxShadow: shadows.floating },
});
