import type { EndedCall } from '@/platform/sip-engine';

/** What the engine needs of the handset that it runs on. */
export interface EngineHost {
  openSocket(url: string, protocol: string): WebSocket;
  /** The engine stops the stream's tracks when the call ends. */
  openMicrophone(): Promise<MediaStream>;
  /** What the user should hear now. */
  play(sound: MediaStream | 'ringback' | null): void;
  loadJournal(): EndedCall[];
  saveJournal(calls: EndedCall[]): void;
}
