import enAccount from './en/account.json';
import enAudio from './en/audio.json';
import enCalls from './en/calls.json';
import enChat from './en/chat.json';
import enCommon from './en/common.json';
import enInbox from './en/inbox.json';
import enSupervisor from './en/supervisor.json';
import ruAccount from './ru/account.json';
import ruAudio from './ru/audio.json';
import ruCalls from './ru/calls.json';
import ruChat from './ru/chat.json';
import ruCommon from './ru/common.json';
import ruInbox from './ru/inbox.json';
import ruSupervisor from './ru/supervisor.json';

export const catalogues = {
  en: {
    common: enCommon,
    account: enAccount,
    calls: enCalls,
    audio: enAudio,
    chat: enChat,
    inbox: enInbox,
    supervisor: enSupervisor,
  },
  ru: {
    common: ruCommon,
    account: ruAccount,
    calls: ruCalls,
    audio: ruAudio,
    chat: ruChat,
    inbox: ruInbox,
    supervisor: ruSupervisor,
  },
};
