import { IconMessages, type TablerIcon } from '@tabler/icons-react';
import type { ComponentType } from 'react';
import { ChannelsPage } from '../channels';

interface Section {
  name: 'employees' | 'pbx' | 'channels' | 'admins' | 'audit';
  icon: TablerIcon;
  Content: ComponentType;
}

export const SECTIONS: [Section, ...Section[]] = [
  { name: 'channels', icon: IconMessages, Content: ChannelsPage },
];
