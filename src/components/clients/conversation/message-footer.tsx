import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import IconChevronUp from '@tabler/icons-react-native/IconChevronUp';
import IconRefresh from '@tabler/icons-react-native/IconRefresh';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Delivery, Message } from '@schemas/message';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { space, TOUCH } from '@/constants/tokens';
import { useAction } from '@/hooks/use-action';

function QuotedHistory({ text }: { text: string }): ReactElement {
  const { t } = useTranslation('inbox');
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tappable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={[styles.line, styles.fold]}
      >
        <Icon glyph={open ? IconChevronUp : IconChevronDown} size="sm" tone="primary" />
        <Text variant="detail" weight="medium" tone="primary" style={styles.words}>
          {t(open ? 'timeline.hideQuoted' : 'timeline.showQuoted')}
        </Text>
      </Tappable>
      {open && (
        <Text variant="detail" tone="muted">
          {text}
        </Text>
      )}
    </>
  );
}

interface UndeliveredProps {
  messageId: string;
  state: Exclude<Delivery['state'], 'delivered'>;
  reason: Delivery['reason'];
  mayRetry: boolean;
}

function Undelivered({ messageId, state, reason, mayRetry }: UndeliveredProps): ReactElement {
  const { t } = useTranslation('inbox');
  const retry = useAction('delivery.retry');
  if (state === 'queued' || state === 'sending') {
    return (
      <Text variant="caption" tone="muted">
        {t('delivery.underWay')}
      </Text>
    );
  }
  const tone = state === 'failed' ? 'danger' : 'warning';
  const words = [
    t(`delivery.${state}`),
    state === 'failed' && reason && t(`delivery.why.${reason}`),
  ];
  return (
    <>
      <View style={styles.line}>
        <Icon glyph={IconAlertCircle} size="sm" tone={tone} />
        <Text variant="detail" weight="medium" tone={tone} style={styles.words}>
          {words.filter(Boolean).join(': ')}
        </Text>
      </View>
      {mayRetry && (
        <Button
          compact
          variant="outline"
          icon={IconRefresh}
          label={t('delivery.retry')}
          busy={retry.isPending}
          onPress={() => retry.mutate({ messageId })}
        />
      )}
    </>
  );
}

/** What follows a message's text. Null for most, whose time then shares the text's last line. */
export function messageFooter(message: Message, mayRetry: boolean): ReactElement | null {
  const { id, quotedHistory, delivery } = message;
  if (quotedHistory) return <QuotedHistory text={quotedHistory} />;
  // The outbox speaks for a reply until the server has it.
  const inOutbox = 'sendState' in message && message.sendState !== 'sent';
  const { state = 'queued', reason = null } = delivery ?? {};
  if (message.authorType !== 'employee' || inOutbox || state === 'delivered') return null;
  return <Undelivered messageId={id} state={state} reason={reason} mayRetry={mayRetry} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  fold: { minHeight: TOUCH, marginVertical: -space.sm },
  words: { flexShrink: 1 },
});
