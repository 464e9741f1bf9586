export type PermissionName =
  | 'microphone'
  | 'notifications'
  | 'contacts'
  | 'bluetooth'
  /** Exemption from battery optimisation. */
  | 'background'
  /** Showing an incoming call over the lock screen. */
  | 'fullScreen';

export type PermissionStatus =
  /** Also where this phone needs no such permission. */
  | 'granted'
  | 'askable'
  /** The system will not ask again: only Settings can grant it. */
  | 'blocked';

export interface Permissions {
  status(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system's question. Some are answered in Settings, so read the status on return. */
  request(name: PermissionName): Promise<void>;
  openSettings(name: PermissionName): Promise<void>;
  /** Whether the phone's maker has an autostart page. Its switch cannot be read. */
  hasAutostartPage(): Promise<boolean>;
  openAutostartPage(): Promise<void>;
}
