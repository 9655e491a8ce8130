import { CHAT_TEXT_RULE, type ChatInput, findTextProblem } from '@homebell/domain';
import {
  corners,
  IconButton,
  Row,
  space,
  TARGET_SIZE,
  Text,
  textStyles,
  themedStyles,
  usePalette,
} from '@homebell/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions, View } from 'react-native';
import { drafts } from '../../common/index.ts';
import { chatOutbox } from './chat-outbox.ts';

/** What is typed but not sent is still there when the chat is opened again. */
export function Composer({ rideId }: { rideId: string | null }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const hasLargeText = useWindowDimensions().fontScale > 1;
  const draftKey = `chat ${rideId}`;
  const [text, setText] = useState(() => drafts.read<ChatInput>(draftKey)?.text ?? '');
  const problem = findTextProblem(text, CHAT_TEXT_RULE);

  function edit(typed: string) {
    setText(typed);
    if (typed) drafts.save(draftKey, { text: typed });
    else drafts.drop(draftKey);
  }

  function send() {
    chatOutbox.add(rideId, text.trim());
    edit('');
  }

  return (
    <>
      {problem && problem !== 'required' && (
        <Text role="alert" variant="caption" ink="danger">
          {t(`common.form.${problem}`, { maxLength: CHAT_TEXT_RULE.maxLength })}
        </Text>
      )}
      <Row gap="sm" align="flex-end">
        <TextInput
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          placeholderTextColor={palette.quietText}
          cursorColor={palette.action.strong}
          maxFontSizeMultiplier={2}
          multiline
          value={text}
          onChangeText={edit}
          style={[styles.input, !text && !hasLargeText && styles.empty]}
        />
        <View style={[styles.disc, !problem && styles.ready]}>
          <IconButton
            icon="send"
            ink="onStrong"
            label={t('chat.send')}
            disabled={!!problem}
            onPress={send}
          />
        </View>
      </Row>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  input: {
    flex: 1,
    minHeight: TARGET_SIZE,
    maxHeight: 132,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.md,
    borderRadius: corners.sheet,
    borderWidth: 1,
    borderColor: palette.outline,
    outlineColor: palette.action.strong,
    backgroundColor: palette.card,
    color: palette.text,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
  },
  empty: { height: TARGET_SIZE },
  disc: { borderRadius: corners.round, backgroundColor: palette.border },
  ready: { backgroundColor: palette.action.strong },
}));
