import IconUsers from '@tabler/icons-react-native/IconUsers';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/ui/avatar';
import { IconDisc } from '@/components/ui/icon';
import { avatarFill } from '@/utils/initials';

interface ChatAvatarProps {
  title: string;
  group: boolean;
  size?: number;
}

export function ChatAvatar({ title, group, size }: ChatAvatarProps): ReactElement {
  if (!group) return <Avatar name={title} size={size} />;
  return <IconDisc glyph={IconUsers} fill={avatarFill(title)} size={size} />;
}
