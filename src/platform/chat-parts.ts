/** What chats need of the phone: media store, pickers, files and notifications. */
export type ChatParts = object;
