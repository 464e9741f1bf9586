import { getChromePath } from 'chrome-launcher';

/** How Playwright starts the installed Chrome or Chromium. CHROME_PATH names another. */
export function chromeOptions(): { executablePath: string; args: string[] } {
  try {
    return {
      executablePath: getChromePath(),
      args: [
        '--use-fake-ui-for-media-stream',
        '--use-fake-device-for-media-stream',
        '--autoplay-policy=no-user-gesture-required',
        // Calls must connect on a machine whose only interface is loopback.
        '--allow-loopback-in-peer-connection',
      ],
    };
  } catch {
    throw new Error('Chrome or Chromium is not installed. Install one, or set CHROME_PATH.');
  }
}
