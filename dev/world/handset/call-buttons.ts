import {
  IconMicrophoneOff,
  IconPhone,
  IconPhoneOff,
  IconPlayerPause,
  IconPlayerPlay,
  IconVolume,
  type TablerIcon,
} from '@tabler/icons-react';
import type { CallButton } from '../../browser/system/call-cards';

interface Look {
  icon: TablerIcon;
  variant: 'primary' | 'danger' | 'outline';
  /** It undoes something that is on. */
  lit?: true;
}

export const CALL_BUTTONS: Record<CallButton, Look> = {
  Answer: { icon: IconPhone, variant: 'primary' },
  'End and answer': { icon: IconPhone, variant: 'primary' },
  Decline: { icon: IconPhoneOff, variant: 'danger' },
  'Hang up': { icon: IconPhoneOff, variant: 'danger' },
  Hold: { icon: IconPlayerPause, variant: 'outline' },
  Resume: { icon: IconPlayerPlay, variant: 'outline', lit: true },
  Mute: { icon: IconMicrophoneOff, variant: 'outline' },
  Unmute: { icon: IconMicrophoneOff, variant: 'outline', lit: true },
  Speaker: { icon: IconVolume, variant: 'outline' },
  'Speaker off': { icon: IconVolume, variant: 'outline', lit: true },
};
