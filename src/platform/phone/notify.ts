import { scheduleNotificationAsync } from 'expo-notifications';

export async function notifyOnPhone(title: string, body: string): Promise<void> {
  await scheduleNotificationAsync({ content: { title, body, sound: true }, trigger: null });
}
