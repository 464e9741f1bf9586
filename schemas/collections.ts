import type { CallRecord } from './call-record';
import type { Admin, Company } from './company';
import type { ClientConversation, TransferEvent } from './conversation';
import type { Customer } from './customer';
import type { Device, Preferences } from './device';
import type { Message } from './message';
import type { SipSecret } from './sip-account';
import type { TeamChat } from './team-chat';
import type { DeletionRequest, User } from './user';

/** The collections that more than one part of Offhook knows, with the model of each. */
export interface Collections {
  admins: Admin;
  callRecords: CallRecord;
  clientConversations: ClientConversation;
  companies: Company;
  customers: Customer;
  deletionRequests: DeletionRequest;
  devices: Device;
  messages: Message;
  preferences: Preferences;
  sipAccounts: SipSecret;
  teamChats: TeamChat;
  transferEvents: TransferEvent;
  users: User;
}
