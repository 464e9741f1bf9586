import { AppRegistry } from 'react-native';

/** Android runs the task with no screen: on boot, a push, each call and every 15 minutes. */
export function registerBackgroundTask(task: () => Promise<void>): void {
  // React Native never finishes a task that rejects, so the phone would stay awake until it times out.
  AppRegistry.registerHeadlessTask('OffhookSync', () => () => task().catch(console.error));
}
