import { audioContext, loopOf, type Tune } from './tones';

export type Sound = MediaStream | Tune | null;

export interface Output {
  play(sound: Sound): void;
  /** How loud it is now, from 0 to 1. */
  level(): number;
}

const QUIETEST_DB = -55;

/** Something that sounds: an `<audio data-output="name">` with a meter on it. */
export function createOutput(name: string, volume = 1): Output {
  const element = Object.assign(new Audio(), { autoplay: true, volume });
  element.dataset.output = name;
  document.body.append(element);
  let playing: Sound = null;
  let tune: MediaStream | null = null;
  let meter: { source: AudioNode; analyser: AnalyserNode } | null = null;

  return {
    play(sound) {
      if (sound === playing) return;
      playing = sound;
      meter?.source.disconnect();
      meter = null;
      tune?.getTracks().forEach((track) => track.stop());
      tune = sound && 'notes' in sound ? loopOf(sound) : null;
      element.srcObject = sound instanceof MediaStream ? sound : tune;
    },
    level() {
      if (element.paused || !(element.srcObject instanceof MediaStream)) return 0;
      if (!meter) {
        const source = audioContext().createMediaStreamSource(element.srcObject);
        meter = { source, analyser: audioContext().createAnalyser() };
        source.connect(meter.analyser);
      }
      const samples = new Float32Array(meter.analyser.fftSize);
      meter.analyser.getFloatTimeDomainData(samples);
      const decibels = 20 * Math.log10(Math.hypot(...samples) / Math.sqrt(samples.length));
      return Math.max(0, Math.round((1 - decibels / QUIETEST_DB) * 20) / 20);
    },
  };
}
