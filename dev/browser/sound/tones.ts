let shared: AudioContext | undefined;

export function audioContext(): AudioContext {
  shared ??= new AudioContext();
  // A browser keeps it suspended until the page has been clicked.
  void shared.resume();
  return shared;
}

type Note = [hertz: number, from: number, seconds: number];

export interface Tune {
  notes: Note[];
  /** The length of one round. */
  seconds: number;
}

export const RINGBACK: Tune = { notes: [[425, 0, 1]], seconds: 4 };
export const CALL_WAITING: Tune = { notes: [[425, 0, 0.2]], seconds: 5 };
export const RINGTONE: Tune = {
  notes: [1319, 1568, 2093, 1568, 1319, 1568, 2093].map((hertz, at) => [hertz, at * 0.15, 0.14]),
  seconds: 2.5,
};

const VOLUME = 0.06;

/** A stream that sounds until its track is stopped. */
function streamOf(source: AudioScheduledSourceNode): MediaStream {
  const output = audioContext().createMediaStreamDestination();
  source.connect(new GainNode(source.context, { gain: VOLUME })).connect(output);
  source.start();
  // Stopping a track fires no event.
  const watch = setInterval(() => {
    if (output.stream.active) return;
    clearInterval(watch);
    source.stop();
  }, 1000);
  return output.stream;
}

export function steadyTone(frequency: number): MediaStream {
  return streamOf(new OscillatorNode(audioContext(), { frequency }));
}

export function loopOf({ notes, seconds }: Tune): MediaStream {
  const { sampleRate } = audioContext();
  const buffer = new AudioBuffer({ length: seconds * sampleRate, sampleRate });
  for (const [hertz, from, duration] of notes) {
    const length = Math.round(duration * sampleRate);
    const samples = Float32Array.from({ length }, (_, at) => {
      // A note that began or ended at full strength would click.
      const fade = Math.min(1, Math.min(at, length - at) / (0.02 * sampleRate));
      return fade * Math.sin((2 * Math.PI * hertz * at) / sampleRate);
    });
    buffer.copyToChannel(samples, 0, Math.round(from * sampleRate));
  }
  return streamOf(new AudioBufferSourceNode(audioContext(), { buffer, loop: true }));
}
