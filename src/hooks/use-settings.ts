import { useStore } from 'zustand';
import type { SettingsState } from '@/services/settings/settings';
import { usePhone } from './use-services';

export function useSettings(): [SettingsState, (changes: Partial<SettingsState>) => void] {
  const { settings, log } = usePhone();
  return [
    useStore(settings.store),
    (changes) => void settings.change(changes).catch(log.failure('saving the settings')),
  ];
}
