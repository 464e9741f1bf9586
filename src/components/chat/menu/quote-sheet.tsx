import IconQuote from '@tabler/icons-react-native/IconQuote';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_QUOTE_LENGTH, type Message } from '@schemas/message';
import { Button } from '@/components/ui/button';
import { InputBox } from '@/components/ui/input-box';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useTimeline } from '../timeline-context';

interface QuoteSheetProps {
  message: Message;
  onClose: () => void;
}

/** Lets the user select the part of a message that they answer. */
export function QuoteSheet({ message, onClose }: QuoteSheetProps): ReactElement {
  const { t } = useTranslation('chat');
  const { reply } = useTimeline();
  const [{ start, end }, setSelection] = useState({ start: 0, end: 0 });
  const quote = message.text.slice(start, end).trim();
  const tooLong = quote.length > MAX_QUOTE_LENGTH;

  const confirm = (
    <Button
      label={t('quote.confirm')}
      disabled={quote === '' || tooLong}
      onPress={() => {
        onClose();
        reply(message, quote);
      }}
    />
  );
  return (
    <Sheet open onClose={onClose} title={t('menu.quote')} icon={IconQuote} footer={confirm}>
      <Text variant="detail" tone={tooLong ? 'danger' : 'muted'}>
        {tooLong ? t('quote.tooLong') : t('quote.hint')}
      </Text>
      {/* Only an input reports its selection, and on Android only an editable one has any. */}
      <InputBox
        multiline
        label={t('quote.label')}
        value={message.text}
        showSoftInputOnFocus={false}
        autoCorrect={false}
        spellCheck={false}
        onSelectionChange={({ nativeEvent }) => setSelection(nativeEvent.selection)}
        style={styles.text}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ text: { height: 200 } });
