import IconBellRinging from '@tabler/icons-react-native/IconBellRinging';
import IconPlugConnected from '@tabler/icons-react-native/IconPlugConnected';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { PERMISSION_ICONS } from '@/components/account/permission-icons';
import { usePause } from '@/components/calls/use-pause';
import type { Glyph } from '@/components/ui/icon';
import type { PermissionName } from '@/platform/permissions';
import { useWorkspace } from './use-services';

export interface ReadinessCheck {
  name: string;
  icon: Glyph;
  passed: boolean;
  detail: string;
  /** Null where nothing on the phone can fix it. */
  fix: (() => void) | null;
}

interface Readiness {
  verdict: 'ready' | 'atRisk' | 'paused';
  /** What a call needs in order to ring and be answered. */
  ringing: ReadinessCheck[];
  /** What only makes calls better. */
  extras: ReadinessCheck[];
}

export function useReadiness(): Readiness {
  const { t } = useTranslation(['account', 'common']);
  const { account, calling, device } = useWorkspace();
  const statuses = useStore(account.permissions.store);
  const { registrationState, lastError } = useStore(calling.line.store);
  const { pushToken } = useStore(device.store);
  const pause = usePause();
  const hasGateway = account.platform.push !== null;

  function permission(name: PermissionName): ReadinessCheck {
    const passed = statuses[name] === 'granted';
    return {
      name: t(`permissions.${name}.name`),
      icon: PERMISSION_ICONS[name],
      passed,
      detail: passed ? t('readiness.allowed') : t(`permissions.${name}.missing`),
      fix: () => void account.permissions.ask(name),
    };
  }

  const line: ReadinessCheck = {
    name: t('readiness.line'),
    icon: IconPlugConnected,
    passed: registrationState === 'registered',
    detail: lastError
      ? t(`common:lineErrors.${lastError}`)
      : t(`common:lineStates.${registrationState}`),
    fix: () => void calling.line.retry(),
  };
  // A line that is down says so first: resuming it would not make it ring.
  const paused = line.passed &&
    pause.notice !== null && { passed: false, detail: pause.notice, fix: () => pause.set(null) };
  const pushFault = hasGateway ? 'readiness.pushFailed' : 'readiness.pushAbsent';
  const push: ReadinessCheck = {
    name: t('readiness.push'),
    icon: IconBellRinging,
    passed: pushToken !== null,
    detail: t(pushToken ? 'readiness.pushReady' : pushFault),
    fix: hasGateway ? () => void device.registerPush() : null,
  };

  const needed = ['microphone', 'notifications', 'fullScreen', 'background'] as const;
  const ringing = [{ ...line, ...paused }, ...needed.map(permission), push];
  const outlook = ringing.every((check) => check.passed) ? 'ready' : 'atRisk';
  return {
    verdict: pause.notice ? 'paused' : outlook,
    ringing,
    extras: [permission('contacts'), permission('bluetooth')],
  };
}
