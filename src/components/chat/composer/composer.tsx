import IconArrowUp from '@tabler/icons-react-native/IconArrowUp';
import IconX from '@tabler/icons-react-native/IconX';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { Composer as GrowingInput } from 'react-native-gifted-chat';
import { MAX_TEXT_LENGTH } from '@schemas/message';
import { Banner } from '@/components/ui/banner';
import { IconDisc } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Tappable } from '@/components/ui/tappable';
import { showToast } from '@/components/ui/toast';
import { space, TOUCH } from '@/constants/tokens';
import { useDraft } from '@/hooks/use-draft';
import { useErrorText } from '@/hooks/use-error-text';
import { useWorkspace } from '@/hooks/use-services';
import { themedStyles, useTheme } from '@/lib/theme';
import { excessOf, hasContent, type Destination } from '@/services/chat/drafts';
import { QuotedMessage } from '../quoted-message';
import { AttachButton } from './attach-button';
import { DraftFiles } from './draft-files';

/** A paste that is too long to send is kept for editing, as far as a draft can be stored. */
const LONGEST_DRAFT = MAX_TEXT_LENGTH * 10;

interface ComposerProps {
  destination: Destination;
  onSend: () => void;
}

export function Composer({ destination, onSend }: ComposerProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('chat');
  const { colors, scheme } = useTheme();
  const errorText = useErrorText();
  const { drafts } = useWorkspace().chat;
  const { conversationId } = destination;
  const draft = useDraft(conversationId);
  const { replyToId, quote } = draft;
  const excess = excessOf(draft);

  const input = useRef<TextInput>(null);
  useEffect(() => {
    if (replyToId) input.current?.focus();
  }, [replyToId, quote]);

  function send(): void {
    drafts.send(destination).catch((error: unknown) => showToast(errorText(error), 'danger'));
    onSend();
  }

  const field = {
    ref: input,
    placeholder: t('composer.label'),
    placeholderTextColor: colors.muted,
    keyboardAppearance: scheme,
    maxLength: LONGEST_DRAFT,
    maxFontSizeMultiplier: 2,
    onChangeText: (text: string) => drafts.change(conversationId, { text }),
    style: styles.input,
  };

  return (
    <View>
      {excess > 0 && <Banner accent="danger" text={t('composer.tooLong', { count: excess })} />}
      {replyToId !== null && (
        <View style={styles.reply}>
          <View style={styles.fill}>
            <QuotedMessage {...{ conversationId, replyToId, quote }} />
          </View>
          <IconButton
            icon={IconX}
            size="md"
            tone="muted"
            label={t('composer.cancelReply')}
            onPress={() => drafts.change(conversationId, { replyToId: null, quote: null })}
          />
        </View>
      )}
      <DraftFiles conversationId={conversationId} files={draft.attachments} />
      <View style={styles.line}>
        <AttachButton destination={destination} />
        <View style={styles.box}>
          <GrowingInput text={draft.text} textInputProps={field} />
        </View>
        <Tappable
          aria-label={t('composer.send')}
          disabled={!hasContent(draft) || excess > 0}
          onPress={send}
        >
          <IconDisc glyph={IconArrowUp} fill="primary" size={TOUCH} />
        </Tappable>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  reply: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.sm,
    paddingLeft: space.md,
    paddingRight: space.sm,
  },
  line: { flexDirection: 'row', alignItems: 'flex-end', padding: space.sm, paddingLeft: space.xs },
  box: {
    flex: 1,
    flexDirection: 'row',
    marginRight: space.sm,
    overflow: 'hidden',
    borderRadius: TOUCH / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  input: {
    minHeight: TOUCH,
    maxHeight: TOUCH * 3,
    paddingTop: 11,
    paddingBottom: 11,
    paddingHorizontal: space.lg,
    color: colors.strong,
  },
}));
