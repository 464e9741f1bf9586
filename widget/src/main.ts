import { h, render } from 'preact';
import { createApi } from './chat/api';
import { createChat } from './chat/chat';
import { savedIn } from './chat/saved';
import { styleSheet } from './styles/sheet';
import { Widget } from './ui/widget';
import { language, words } from './words';

const { chat: url, title = words.title } = document.currentScript?.dataset ?? {};
const TAG = 'offhook-chat';

function mount(): void {
  if (!url) throw new Error('The Offhook script needs a data-chat attribute.');
  if (document.querySelector(TAG)) return;

  // A shadow root keeps the page's styles out and the widget's in.
  const host = document.body.appendChild(document.createElement(TAG));
  host.lang = language;
  const root = host.attachShadow({ mode: 'open' });
  root.adoptedStyleSheets = [styleSheet()];
  // A page cannot tell that a field in here has the focus, and would act on its own shortcuts.
  for (const type of ['keydown', 'keypress', 'keyup']) {
    root.addEventListener(type, (event) => event.stopPropagation());
  }

  const saved = savedIn(() => localStorage, `offhook ${url}`);
  const chat = createChat(createApi(url, saved), saved, () => document.hidden);
  addEventListener('online', chat.wake);
  document.addEventListener('visibilitychange', () => document.hidden || chat.wake());
  render(h(Widget, { chat, title }), root);
}

if (document.body) mount();
else addEventListener('DOMContentLoaded', mount);
