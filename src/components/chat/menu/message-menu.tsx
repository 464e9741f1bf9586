import IconArrowBackUp from '@tabler/icons-react-native/IconArrowBackUp';
import IconCopy from '@tabler/icons-react-native/IconCopy';
import IconQuote from '@tabler/icons-react-native/IconQuote';
import IconRefresh from '@tabler/icons-react-native/IconRefresh';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { previewOf } from '@schemas/message';
import { describePreview } from '@schemas/push';
import { Banner } from '@/components/ui/banner';
import { Icon, type Glyph } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/colors';
import { space } from '@/constants/tokens';
import { useWorkspace } from '@/hooks/use-services';
import { useSettings } from '@/hooks/use-settings';
import { describeReason } from '@/lib/i18n';
import { useTimeline } from '../timeline-context';
import type { ShownMessage } from '../timeline-rows';
import { useCopy } from '../use-copy';
import { Audience } from './audience';
import { QuoteSheet } from './quote-sheet';
import { ReactionPicker } from './reaction-picker';

interface MessageMenuProps {
  message: ShownMessage;
  onClose: () => void;
}

export function MessageMenu({ message, onClose }: MessageMenuProps): ReactElement {
  const { t, i18n } = useTranslation('chat');
  const { outbox } = useWorkspace().chat;
  const { mayReply, reply, authorName, readBy, toggleReaction } = useTimeline();
  const [{ language }] = useSettings();
  const copy = useCopy();
  const [quoting, setQuoting] = useState(false);
  const { id, text, sendState, failureReason } = message;
  const sent = sendState === 'sent';
  const replies = sent && mayReply(message);
  if (quoting) return <QuoteSheet message={message} onClose={onClose} />;

  function choice(title: string, glyph: Glyph, act: () => void, tone?: Tone): ReactElement {
    const leading = <Icon glyph={glyph} tone={tone} />;
    const onPress = (): void => {
      onClose();
      act();
    };
    return <Row title={title} titleTone={tone} leading={leading} onPress={onPress} />;
  }

  function explain(reason: string): string {
    if (reason === 'forbidden') return t('state.noAccess');
    return reason === 'unknown' ? t('state.noAnswer') : describeReason(i18n, reason);
  }

  return (
    <Sheet flush open onClose={onClose} title={authorName(message)}>
      <Text tone="muted" numberOfLines={2} style={styles.excerpt}>
        {describePreview(previewOf(message), language)}
      </Text>
      {sendState === 'failed' && (
        <Banner accent="danger" text={explain(failureReason ?? 'unknown')} />
      )}
      {sent && (
        <ReactionPicker
          message={message}
          onPick={(emoji) => {
            toggleReaction(message, emoji);
            onClose();
          }}
        />
      )}
      {replies && choice(t('menu.reply'), IconArrowBackUp, () => reply(message, null))}
      {replies && text !== '' && (
        <Row
          title={t('menu.quote')}
          leading={<Icon glyph={IconQuote} />}
          onPress={() => setQuoting(true)}
        />
      )}
      {sendState === 'failed' && choice(t('menu.retry'), IconRefresh, () => outbox.retry(id))}
      {text !== '' && choice(t('menu.copy'), IconCopy, () => copy(text))}
      {!sent &&
        outbox.mayDiscard(id) &&
        choice(t('menu.discard'), IconTrash, () => outbox.discard(id), 'danger')}
      {sent && <Audience message={message} readBy={readBy?.(message)} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  excerpt: { marginHorizontal: space.lg, marginTop: space.xs, marginBottom: space.sm },
});
