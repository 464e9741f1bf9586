import type { Attachment } from '@schemas/message';
import type { MessagePush } from '@schemas/push';
import type { Unsubscribe } from './subscription';

/** A file that the user picked. Its `uri` may not outlast a restart. */
export interface PickedFile extends Pick<Attachment, 'name' | 'sizeBytes'> {
  uri: string;
}

type NamedFile = Pick<Attachment, 'id' | 'name'>;

/** Holds picked files until their message is sent, where the system does not clear them. */
export interface UnsentFiles {
  /** Rejects when the phone's storage is full. */
  keep(file: NamedFile, pickedUri: string): Promise<void>;
  /** Where the file is now, or null if it is gone. iOS moves an app's folder on each update. */
  locate(file: NamedFile): Promise<string | null>;
  remove(id: string): Promise<void>;
  clear(): Promise<void>;
}

/** The system's notifications for messages: one per conversation, showing its latest. */
export interface MessageNotifications {
  show(notice: MessagePush, category: string): Promise<void>;
  dismiss(conversationId: string): Promise<void>;
  dismissAll(): Promise<void>;
  /** Also reports the tap that started the app. */
  onTap(handler: (notice: MessagePush) => void): Unsubscribe;
}

/** What chats need of the phone: pickers, files and notifications. */
export interface ChatParts {
  /** Empty if the user backs out. */
  pickFiles(type: Attachment['type']): Promise<PickedFile[]>;
  /** Hands a file on the phone to another app. */
  openFile(uri: string, name: string): Promise<void>;
  unsentFiles: UnsentFiles;
  notifications: MessageNotifications;
}
