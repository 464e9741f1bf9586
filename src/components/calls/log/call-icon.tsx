import IconPhoneIncoming from '@tabler/icons-react-native/IconPhoneIncoming';
import IconPhoneOutgoing from '@tabler/icons-react-native/IconPhoneOutgoing';
import IconPhoneX from '@tabler/icons-react-native/IconPhoneX';
import type { ReactElement } from 'react';
import { isMissed, type LoggedCall } from '@schemas/call-record';
import { IconDisc } from '@/components/ui/icon';

interface CallIconProps {
  call: Pick<LoggedCall, 'direction' | 'result'>;
  size?: number;
}

export function CallIcon({ call, size }: CallIconProps): ReactElement {
  if (isMissed(call)) return <IconDisc glyph={IconPhoneX} accent="danger" size={size} />;
  return call.direction === 'in' ? (
    <IconDisc glyph={IconPhoneIncoming} accent="primary" size={size} />
  ) : (
    <IconDisc glyph={IconPhoneOutgoing} accent="info" size={size} />
  );
}
