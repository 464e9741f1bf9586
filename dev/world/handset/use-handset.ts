import { useEffect, useState, type RefObject } from 'react';
import type { HandsetSettings } from '../../browser/handset';
import type { HandsetCommand, HandsetView } from '../../browser/remote-control';
import { urlOf } from '../../stack/addresses';
import { ports } from '../ports';

export interface HandsetRemote {
  view: HandsetView;
  send: (command: HandsetCommand) => void;
  change: (settings: Partial<HandsetSettings>) => void;
}

/** The handset that runs in a frame. Null until it has started. */
export function useHandset(frame: RefObject<HTMLIFrameElement | null>): HandsetRemote | null {
  const [view, setView] = useState<HandsetView | null>(null);
  useEffect(() => {
    const receive = ({ source, data }: MessageEvent<HandsetView>): void => {
      if (source === frame.current?.contentWindow) setView(data);
    };
    addEventListener('message', receive);
    return () => removeEventListener('message', receive);
  }, [frame]);

  const send = (command: HandsetCommand): void =>
    frame.current?.contentWindow?.postMessage(command, urlOf(ports.app));
  return view && { view, send, change: (settings) => send({ type: 'change', settings }) };
}
