import type { ChatMessage, Role } from '@homebell/domain';
import { Button, Column, corners, Row, shadows, space, Text, themedStyles } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat, useUser } from '../../common/index.ts';
import { chatOutbox, type UnsentMessage } from './chat-outbox.ts';

interface BubbleProps {
  author: Role | 'own';
  text: string;
  /** Its time, or how far it has got. */
  footnote?: string;
}

function Bubble({ author, text, footnote = '' }: BubbleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOwn = author === 'own';
  return (
    <View
      accessible
      aria-label={`${t(`chat.authors.${author}`)}: ${text}. ${footnote}`}
      style={[styles.bubble, isOwn ? styles.own : styles.theirs]}
    >
      <Text selectable ink={isOwn ? 'onStrong' : 'plain'}>
        {text}
      </Text>
      {!!footnote && (
        <Text
          variant="small"
          ink={isOwn ? 'onStrong' : 'quiet'}
          align="right"
          style={isOwn && styles.faint}
        >
          {footnote}
        </Text>
      )}
    </View>
  );
}

/** The first message of a day carries that day's name. */
export function SentBubble({ message, earlier }: { message: ChatMessage; earlier?: ChatMessage }) {
  const format = useFormat();
  const isOwn = useUser().id === message.authorId;
  const day = format.day(message.sentAt);
  return (
    <Column>
      {(!earlier || format.day(earlier.sentAt) !== day) && (
        <Text variant="small" ink="quiet" align="center">
          {day}
        </Text>
      )}
      <Bubble
        author={isOwn ? 'own' : message.authorRole}
        text={message.text}
        footnote={format.time(message.sentAt)}
      />
    </Column>
  );
}

interface UnsentBubbleProps {
  message: UnsentMessage;
  isConnected: boolean;
  canRetry: boolean;
}

export function UnsentBubble({ message, isConnected, canRetry }: UnsentBubbleProps) {
  const { t } = useTranslation();
  const { id, text, refusal } = message;
  if (!refusal) {
    const footnote = t(isConnected ? 'chat.sending' : 'chat.waiting');
    return <Bubble author="own" text={text} footnote={footnote} />;
  }
  return (
    <Column gap="xs">
      <Bubble author="own" text={text} />
      <Text role="alert" variant="caption" ink="danger" align="right">
        {t('chat.notSent', { reason: refusal })}
      </Text>
      <Row gap="none" justify="flex-end">
        <Button kind="text" label={t('chat.remove')} onPress={() => chatOutbox.remove(id)} />
        {canRetry && (
          <Button
            kind="text"
            label={t('common.retry')}
            onPress={() => chatOutbox.setRefusal(id, null)}
          />
        )}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  bubble: {
    maxWidth: '82%',
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: corners.card,
  },
  own: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: space.xs,
    backgroundColor: palette.action.strong,
  },
  theirs: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: space.xs,
    backgroundColor: palette.card,
    boxShadow: shadows.card,
  },
  faint: { opacity: 0.85 },
}));
