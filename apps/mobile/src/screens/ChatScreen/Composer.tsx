import { MAX_MESSAGE_CHARACTERS } from '@homeed/shared/api/community';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput } from 'react-native';
import type { Conversation } from '@/chat/conversation';
import { IconButton } from '@/components/common/Button';
import { ErrorNotice } from '@/components/common/Notice';
import { Row } from '@/components/common/Stack';
import { useStyles, useTheme } from '@/theme';
import { createStyles } from './styles';
import { useDraft } from './useChat';

export function Composer({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { colours } = useTheme();
  const { body, type, send, busy, error } = useDraft(conversation);
  return (
    <>
      <ErrorNotice error={error} />
      <Row align="flex-end">
        <TextInput
          aria-label={t('community.chats.message')}
          placeholder={t('community.chats.message')}
          placeholderTextColor={colours.quiet}
          multiline
          numberOfLines={Platform.OS === 'web' ? 1 : undefined}
          maxLength={MAX_MESSAGE_CHARACTERS}
          value={body}
          onChangeText={type}
          style={styles.input}
        />
        <IconButton
          icon="send"
          variant="primary"
          label={t('community.chats.send')}
          disabled={busy || !body.trim()}
          onPress={send}
        />
      </Row>
    </>
  );
}
