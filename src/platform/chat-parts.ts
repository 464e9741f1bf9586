/** What chats need of the phone: pickers, files and notifications. */
export type ChatParts = object;
