import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useStore } from 'zustand';
import { useWorkspace } from '@/hooks/use-services';

/** Opens the chat or the customer conversation whose notification was tapped. */
export function ChatEffects(): null {
  const navigation = useContext(NavigationContainerRefContext);
  const { tapped } = useWorkspace().chat.notices;
  const { notice } = useStore(tapped);

  useEffect(() => {
    if (!notice || !navigation) return;
    const open = (): void => {
      const { kind, conversationId } = notice;
      tapped.setState({ notice: null });
      if (kind === 'team') navigation.navigate('TeamChat', { chatId: conversationId });
      else navigation.navigate('Conversation', { conversationId });
    };
    // The tap that started the app is here before the navigator is.
    return navigation.isReady() ? open() : navigation.addListener('ready', open);
  }, [notice, navigation, tapped]);
  return null;
}
