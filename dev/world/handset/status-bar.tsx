import {
  IconBattery3,
  IconEar,
  IconMessage,
  IconPhone,
  IconPhoneX,
  IconPlane,
  IconWifi,
  type TablerIcon,
} from '@tabler/icons-react';
import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';
import { useNow } from '@/hooks/use-now';
import type { HandsetView } from '../../browser/remote-control';

export function Clock(): ReactElement {
  return <time>{lightFormat(useNow(5000), 'HH:mm')}</time>;
}

export function StatusBar({ view }: { view: HandsetView | undefined }): ReactElement {
  const sign = (shown: unknown, Icon: TablerIcon, label: string): ReactElement | null =>
    shown ? <Icon role="img" size={16} aria-label={label} title={label} /> : null;
  return (
    <div className="status-bar">
      <Clock />
      {sign(view?.cards.length, IconPhone, 'Call in progress')}
      {sign(view?.missed.length, IconPhoneX, 'Missed call')}
      {sign(view?.messages.length, IconMessage, 'New message')}
      <span />
      {sign(view?.proximity, IconEar, 'Proximity sensor on')}
      {sign(view?.airplane, IconPlane, 'Airplane mode') ?? <IconWifi aria-hidden size={16} />}
      <IconBattery3 aria-hidden size={20} />
    </div>
  );
}
