import type { MessageFile } from '@/hooks/use-attachment';
import type { Screens } from '@/navigation/routes';
import { MediaViewerScreen } from './media-viewer';
import { NewGroupScreen } from './new-group';
import { TeamChatScreen } from './team-chat';

export { useTeamBadge } from '@/hooks/use-team-chat';
export { ChatEffects } from './chat-effects';
export { TeamTab } from './team-tab';

export type TeamRoutes = {
  TeamChat: { chatId: string };
  NewGroup: undefined;
  MediaViewer: MessageFile;
};

export const teamScreens: Screens<TeamRoutes> = {
  TeamChat: { component: TeamChatScreen },
  NewGroup: { component: NewGroupScreen },
  MediaViewer: { component: MediaViewerScreen, options: { animation: 'fade' } },
};
