import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { MessagePush } from '@schemas/push';
import type { MessageNotifications } from '../chat-parts';

const CHANNEL = 'messages';

// The app has already left out the chat on screen, so the rest show while it is open too.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** The trigger that shows a notification at once. Android wants a channel for it. */
async function atOnce(category: string): Promise<Notifications.NotificationTriggerInput> {
  if (Platform.OS !== 'android') return null;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: category,
    importance: Notifications.AndroidImportance.HIGH,
  });
  return { channelId: CHANNEL };
}

export const phoneNotifications: MessageNotifications = {
  async show(notice, category) {
    await Notifications.scheduleNotificationAsync({
      identifier: notice.conversationId,
      content: { title: notice.title, body: notice.body, sound: true, data: { notice } },
      trigger: await atOnce(category),
    });
  },
  dismiss: (conversationId) => Notifications.dismissNotificationAsync(conversationId),
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  onTap(handler) {
    function report(response: Notifications.NotificationResponse | null): void {
      const notice = response?.notification.request.content.data?.notice;
      if (!notice) return;
      Notifications.clearLastNotificationResponse();
      handler(notice as MessagePush);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    report(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
