import IconBellOff from '@tabler/icons-react-native/IconBellOff';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';
import { useStore } from 'zustand';
import { savePreferences } from '@/api-client/preferences';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { showToast } from '@/components/ui/toast';
import { useErrorText } from '@/hooks/use-error-text';
import { useWorkspace } from '@/hooks/use-services';
import { useTheme } from '@/lib/theme';

export function MuteUnattendedRow(): ReactElement {
  const { t } = useTranslation('inbox');
  const { colors } = useTheme();
  const { account, inbox } = useWorkspace();
  const { backend, companyId, userId } = account;
  const errorText = useErrorText();
  const stored = useStore(inbox.preferences.store, ({ items }) => items);
  const save = useMutation({
    mutationFn: ({ muteUnattended }: { muteUnattended: boolean; over: unknown }) =>
      savePreferences(backend, { id: userId, companyId, muteUnattended }),
    onError: (error) => showToast(errorText(error), 'danger'),
  });
  // The choice shows from the tap until the listener reports anything newer.
  const awaited = save.isPending || (save.isSuccess && save.variables.over === stored);
  const muted = !!(awaited ? save.variables : stored[0])?.muteUnattended;
  const toggle = (): void => save.mutate({ muteUnattended: !muted, over: stored });

  return (
    <Row
      wrap
      title={t('mute.title')}
      detail={t('mute.hint')}
      leading={<Icon glyph={IconBellOff} size="lg" tone="primary" />}
      // The whole row takes a tap, and the switch alone speaks to a screen reader.
      role={undefined}
      accessible={false}
      tabIndex={-1}
      onPress={toggle}
      action={
        <Switch
          aria-label={t('mute.title')}
          value={muted}
          thumbColor={colors.onFill}
          trackColor={{ true: colors.green, false: colors.muted }}
          onValueChange={toggle}
        />
      }
    />
  );
}
