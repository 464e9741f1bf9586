import IconChecks from '@tabler/icons-react-native/IconChecks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Message } from '@schemas/message';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import { useDirectory, useMe } from '@/hooks/use-services';
import { themedStyles } from '@/lib/theme';

interface AudienceProps {
  message: Message;
  /** Undefined where reading is not followed. */
  readBy: string[] | undefined;
}

/** Who has read the user's message, and who reacted to any. */
export function Audience({ message, readBy }: AudienceProps): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation('chat');
  const { byId } = useDirectory();
  const readers = message.authorId === useMe().id ? readBy : undefined;
  if (!readers && message.reactions.length === 0) return null;

  // Erasure removes an employee's reactions, so anyone else is the customer.
  const stranger = t(message.kind === 'client' ? 'menu.customer' : 'colleague');
  const namesOf = (ids: string[]): string =>
    ids.map((id) => byId.get(id)?.displayName ?? stranger).join(', ');
  const line = (key: string, sign: ReactElement, text: string): ReactElement => (
    <View key={key} style={styles.line}>
      {sign}
      <Text variant="detail" tone="muted" style={styles.names}>
        {text}
      </Text>
    </View>
  );

  return (
    <View style={styles.audience}>
      {readers &&
        line(
          'read',
          <Icon glyph={IconChecks} tone={readers.length > 0 ? 'primary' : 'muted'} />,
          readers.length > 0 ? t('menu.readBy', { names: namesOf(readers) }) : t('menu.notRead'),
        )}
      {message.reactions.map(({ emoji, userIds }) =>
        line(emoji, <Text>{emoji}</Text>, namesOf(userIds)),
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  audience: {
    gap: space.sm,
    marginTop: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  line: { flexDirection: 'row', gap: space.md },
  names: { flex: 1 },
}));
