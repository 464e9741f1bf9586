import { existsSync, readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { TONES_HZ } from './fixtures';

const LISTEN_MS = 600;
/** A recording has no header until it is closed, so every rate that a codec may set is tried. */
const SAMPLE_RATES = [8000, 16_000, 48_000, 96_000];
const BLOCKS_PER_SECOND = 50;
/** A quarter of the level that is sent. */
const QUIETEST_RMS = 1700;

/** Whether most of a block's energy is at one frequency, given in cycles per sample. */
function isTone(block: Int16Array, frequency: number): boolean {
  let [real, imaginary, energy] = [0, 0, 0];
  block.forEach((sample, index) => {
    real += sample * Math.cos(2 * Math.PI * frequency * index);
    imaginary += sample * Math.sin(2 * Math.PI * frequency * index);
    energy += sample ** 2;
  });
  const toneEnergy = (2 * (real ** 2 + imaginary ** 2)) / block.length;
  return Math.sqrt(energy / block.length) > QUIETEST_RMS && toneEnergy > 0.7 * energy;
}

// Short blocks, because each lost packet breaks the tone's phase.
function holdsTone(samples: Int16Array, hz: number, rate: number): boolean {
  const size = rate / BLOCKS_PER_SECOND;
  const blocks = Array.from({ length: Math.floor(samples.length / size) }, (_, index) =>
    samples.subarray(index * size, (index + 1) * size),
  );
  const clear = blocks.filter((block) => isTone(block, hz / rate));
  return clear.length >= 10 && clear.length >= 0.8 * blocks.length;
}

/** Listens to a growing recording for any lab tone but the listener's own. */
export async function hearsOtherTone(recording: string, ownHz: number): Promise<boolean> {
  const read = (): Buffer => (existsSync(recording) ? readFileSync(recording) : Buffer.alloc(0));
  const heardBefore = read().length & ~1;
  await sleep(LISTEN_MS);
  const bytes = Uint8Array.from(read().subarray(heardBefore));
  const samples = new Int16Array(bytes.buffer, 0, bytes.length >> 1);
  return TONES_HZ.filter((hz) => hz !== ownHz).some((hz) =>
    SAMPLE_RATES.some((rate) => holdsTone(samples, hz, rate)),
  );
}
