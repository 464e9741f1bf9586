import { expect, type Frame, type Page } from '@playwright/test';
import { buildSync } from 'esbuild';
import { controlPbx, type PbxSwitches } from '../../dev/pbx/control';
import { OUTSIDE_LINE } from '../../dev/seed/company';
import { urlOf } from '../../dev/stack/addresses';
import type { PlainLine, PlainPhoneState } from '../../dev/world/outside/plain-phone';
import { testPorts } from '../support/stack';

/** What an outside phone sends, in hertz. */
export const OUTSIDE_TONE = 600;

/** Puts a steady tone in place of the page's microphone. Use a multiple of 50 from 200 to 1200. */
export async function giveTone(page: Page, hertz: number) {
  const replaceMicrophone = (frequency) => {
    navigator.mediaDevices.getUserMedia = async () => {
      const context = ((window as any).labContext ??= new AudioContext());
      const tone = new OscillatorNode(context, { frequency });
      const microphone = context.createMediaStreamDestination();
      tone.connect(new GainNode(context, { gain: 0.2 })).connect(microphone);
      tone.start();
      return microphone.stream;
    };
  };
  await page.addInitScript(replaceMicrophone, hertz);
  await page.evaluate(replaceMicrophone, hertz);
}

/**
 * Listens to what the page's audio elements play, or to one `output` such as "bluetooth" or
 * "ringer". Gives the strongest pitch to the nearest 25 Hz, or null for silence.
 */
export function heardTone(page: Page | Frame, output?: string): Promise<number | null> {
  const selector = output ? `[data-output="${output}"]` : 'audio:not([data-output="ringer"])';
  return page.evaluate(async (selector) => {
    const context = ((window as any).labContext ??= new AudioContext());
    const analyser = new AnalyserNode(context, { fftSize: 8192, smoothingTimeConstant: 0 });
    const sources = [...document.querySelectorAll<HTMLAudioElement>(selector)]
      .filter((element) => element.srcObject && !element.paused && !element.muted)
      .map((element) => context.createMediaStreamSource(element.srcObject));
    for (const source of sources) source.connect(analyser);

    // By the audio clock, so that a slow machine cannot pass for silence.
    const full = context.currentTime + 0.25;
    while (context.currentTime < full) await new Promise((resolve) => setTimeout(resolve, 20));
    const decibels = new Float32Array(analyser.frequencyBinCount);
    analyser.getFloatFrequencyData(decibels);
    for (const source of sources) source.disconnect();

    const peak = Math.max(...decibels);
    const hertz = (decibels.indexOf(peak) * context.sampleRate) / analyser.fftSize;
    return peak > -60 ? Math.round(hertz / 25) * 25 : null;
  }, selector);
}

const QUICKLY = { intervals: [50] };

/** Waits until the page plays that pitch, or with null until it is silent. Ringback is 425. */
export function expectTone(page: Page | Frame, hertz: number | null, output?: string) {
  return expect.poll(() => heardTone(page, output), QUICKLY).toBe(hertz);
}

/** Stops or starts the company's PBX or its webhook, and says which extensions are registered. */
export const pbxOf = ({ domain }: { domain: string }, changes?: Partial<PbxSwitches>) =>
  controlPbx(testPorts(), domain, changes);

/** Waits until exactly these extensions are registered. */
export function expectRegistered(company: { domain: string }, ...extensions: string[]) {
  const registered = async () => (await pbxOf(company)).registered.sort();
  return expect.poll(registered, { ...QUICKLY, timeout: 45_000 }).toEqual(extensions.sort());
}

let labScript: string | undefined;

/** Makes a blank page with lab-page.ts as `lab`. Chromium lets only a served page reach the PBX. */
export async function openLab(page: Page) {
  labScript ??= buildSync({
    entryPoints: ['test/e2e/lab-page.ts'],
    bundle: true,
    write: false,
    globalName: 'lab',
  }).outputFiles[0].text;
  await page.goto(urlOf(testPorts().pbx));
  await page.addScriptTag({ content: labScript });
  // Until a page has used the microphone, Chromium hides its addresses behind multicast names.
  await page.context().grantPermissions(['microphone']);
}

/** A plain SIP phone in a page that `openLab` has prepared. */
export async function plainPhone(page: Page, line: PlainLine, tone = OUTSIDE_TONE) {
  const phone = await page.evaluateHandle(
    ([line, tone]) => (window as any).lab.createPlainPhone(line, tone),
    [line, tone],
  );
  const run = (method: string, ...args: unknown[]): Promise<void> =>
    phone.evaluate((it, [method, args]: any) => it[method](...args), [method, args]);
  const status = (): Promise<PlainPhoneState> => phone.evaluate((it) => it.store.getState());
  /** Waits for these values, such as `{ state: 'held' }` or `{ digits: '12#' }`. */
  const reaches = (values: Partial<PlainPhoneState>) =>
    expect.poll(status, QUICKLY).toMatchObject(values);
  await reaches({ registered: true });

  return {
    page,
    status,
    reaches,
    async call(extension: string, from?: string) {
      await reaches({ registered: true, state: 'idle' });
      await run('call', extension, from);
    },
    async answer() {
      await reaches({ state: 'ringing' });
      await run('answer');
    },
    /** Cancels or ends. A ringing call is declined, or refused with a status such as 486. */
    hangUp: (status?: number) => run('hangUp', status),
    setHeld: (held: boolean) => run('setHeld', held),
  };
}

export type OutsidePhone = Awaited<ReturnType<typeof plainPhone>>;

export async function outsidePhone(page: Page, domain: string, tone?: number) {
  await openLab(page);
  return plainPhone(page, { wsUrl: urlOf(testPorts().pbx, 'ws'), domain, ...OUTSIDE_LINE }, tone);
}
