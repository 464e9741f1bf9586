import type { EndEvent, RTCSession } from 'jssip/lib/RTCSession';

/** What the far end of a session sends. */
export function soundOf({ connection }: RTCSession): MediaStream {
  return new MediaStream(connection.getReceivers().map(({ track }) => track));
}

const voiceOf = ({ connection }: RTCSession): MediaStreamTrack[] =>
  connection.getSenders().flatMap(({ track }) => track ?? []);

interface SessionListener {
  /** The call goes on in another session. */
  replaced(next: RTCSession): void;
  answered(session: RTCSession): void;
  heldByRemote(held: boolean): void;
  ended(event: EndEvent): void;
}

/** Follows a call through its session and, when the far end transfers it, into the next one. */
export function followSession(first: RTCSession, listener: SessionListener): void {
  let current = first;
  let next: RTCSession | null = null;

  function moveOn(session: RTCSession): void {
    const before = current;
    [current, next] = [session, null];
    // JsSIP silences the microphone of a held call, and that hold ends here.
    if (before.isMuted().audio) session.mute();
    else for (const track of voiceOf(session)) track.enabled = true;
    listener.replaced(session);
    listener.heldByRemote(false);
    if (!before.isEnded()) before.terminate();
  }

  function follow(session: RTCSession): void {
    const onHold = (): void => {
      if (session === current) listener.heldByRemote(session.isOnHold().remote);
    };
    const onEnd = (event: EndEvent): void => {
      if (session === next) next = null;
      if (session !== current) return;
      if (next && event.originator === 'remote') return moveOn(next);
      next?.terminate();
      listener.ended(event);
    };
    session.on('hold', onHold).on('unhold', onHold).on('ended', onEnd).on('failed', onEnd);
    session.on('accepted', () => {
      if (session === next) moveOn(session);
      listener.answered(session);
    });
    session.on('refer', ({ accept }) => {
      const fromUserName = session.local_identity.uri.user;
      const options = { fromUserName, mediaStream: new MediaStream(voiceOf(session)) };
      accept((referred: RTCSession) => follow((next = referred)), options);
    });
    // Both ends are on one machine. Some interfaces, such as a VPN's, take long to give up.
    session.on('icecandidate', ({ ready }) => void setTimeout(ready, 200));
  }

  follow(first);
}
