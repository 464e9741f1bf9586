import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import { useMe } from '@/hooks/use-services';

export function IdentityCard(): ReactElement {
  const { t } = useTranslation();
  const { displayName, login, role, extension } = useMe();
  return (
    <Card>
      <View style={styles.person}>
        <Avatar name={displayName} size={56} />
        <View style={styles.facts}>
          <Text variant="title" tone="strong">
            {displayName}
          </Text>
          <Text variant="detail" tone="muted" selectable>
            {login}
          </Text>
          <View style={styles.badges}>
            <Badge fill="primary" label={t('extension', { extension })} />
            <Badge fill={role === 'supervisor' ? 'violet' : 'neutral'} label={t(`roles.${role}`)} />
          </View>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  person: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  facts: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.sm },
});
