import { EventEmitter } from 'node:events';
import { describe, expect, it, vi } from 'vitest';
import type { AudioDevice, AudioEvent } from '../../audio-devices';
import { createAudioOwner } from './audio-owner';
import { createInCallAudio } from './incall-audio';

const EARPIECE: AudioDevice = { id: 'earpiece', route: 'earpiece', name: null };
const SPEAKER: AudioDevice = { id: 'speaker', route: 'speaker', name: null };
const HEADSET: AudioDevice = { id: 'bluetooth:Car', route: 'bluetooth', name: 'Car' };

function openCall() {
  const native = new EventEmitter();
  const addListener = (name, listener) => {
    native.on(name, listener);
    return { remove: () => native.off(name, listener) };
  };
  const telephony = {
    addListener,
    reportAudio: vi.fn(),
    selectAudioDevice: vi.fn(),
    showAudioRoute: vi.fn(),
    setProximity: vi.fn(),
  };
  const manager = {
    start: vi.fn(),
    stop: vi.fn(),
    chooseAudioRoute: vi.fn(),
    startProximitySensor: vi.fn(),
    stopProximitySensor: vi.fn(),
    turnScreenOn: vi.fn(),
  };
  const audio = createAudioOwner(telephony, createInCallAudio(manager, { addListener }));
  const events: AudioEvent[] = [];
  const close = audio.open((event) => events.push(event));
  return {
    audio,
    telephony,
    manager,
    events,
    close,
    listeners: () => native.eventNames(),
    choices: () => events.flatMap((event) => (event.type === 'chosen' ? event.deviceId : [])),
    systemReports: (devices, current) =>
      native.emit('onAudioReport', { devices, currentId: current.id }),
    telecomIsAbsent: (speakerOn = false) => native.emit('onTelecomAbsent', { speakerOn }),
    managerReports: (ids, selectedAudioDevice) =>
      native.emit('onAudioDeviceChanged', {
        availableAudioDeviceList: JSON.stringify(ids),
        selectedAudioDevice,
      }),
  };
}

describe('a call under Telecom or CallKit', () => {
  it('is routed by the module, and incall-manager is never started', async () => {
    const call = openCall();
    call.systemReports([HEADSET, EARPIECE, SPEAKER], HEADSET);
    await call.audio.select(EARPIECE.id);
    await call.audio.setProximity(true);
    call.close();

    expect(call.telephony.reportAudio).toHaveBeenCalledOnce();
    expect(call.events).toEqual([
      { type: 'devices', devices: [HEADSET, EARPIECE, SPEAKER], currentId: HEADSET.id },
    ]);
    expect(call.telephony.selectAudioDevice).toHaveBeenCalledWith(EARPIECE.id);
    expect(call.telephony.setProximity).toHaveBeenCalledWith(true);
    expect(call.manager.start).not.toHaveBeenCalled();
    expect(call.manager.stop).not.toHaveBeenCalled();
    expect(call.listeners()).toEqual([]);
  });

  it("takes a switch in the shade for the user's choice, but not one that the app asked for", async () => {
    const call = openCall();
    call.systemReports([EARPIECE, SPEAKER], EARPIECE);
    await call.audio.select(SPEAKER.id);
    call.systemReports([EARPIECE, SPEAKER], SPEAKER);
    expect(call.choices()).toEqual([]);

    call.systemReports([SPEAKER, EARPIECE], EARPIECE);
    call.systemReports([EARPIECE, SPEAKER], SPEAKER);
    expect(call.choices()).toEqual([EARPIECE.id, SPEAKER.id]);
  });

  it('sees a choice of a device that the app had asked for when it played already', async () => {
    const call = openCall();
    call.systemReports([EARPIECE, SPEAKER], EARPIECE);
    await call.audio.select(EARPIECE.id);
    call.systemReports([EARPIECE, SPEAKER], SPEAKER);
    call.systemReports([EARPIECE, SPEAKER], EARPIECE);
    expect(call.choices()).toEqual([SPEAKER.id, EARPIECE.id]);
  });

  it("does not take the system's fall to the speaker for a choice when a headset leaves", () => {
    const call = openCall();
    call.systemReports([HEADSET, EARPIECE, SPEAKER], HEADSET);
    call.systemReports([EARPIECE, SPEAKER], SPEAKER);
    expect(call.choices()).toEqual([]);
  });

  it('keeps the speaker that was pressed before JavaScript started', () => {
    const call = openCall();
    call.systemReports([EARPIECE, SPEAKER], SPEAKER);
    expect(call.choices()).toEqual([SPEAKER.id]);
  });
});

describe('a call without Telecom', () => {
  it('is routed by incall-manager alone, and the next call by the module again', async () => {
    const call = openCall();
    call.telecomIsAbsent();
    call.telecomIsAbsent();
    call.systemReports([EARPIECE, SPEAKER], EARPIECE);
    call.managerReports(['SPEAKER_PHONE', 'WIRED_HEADSET'], 'WIRED_HEADSET');
    await call.audio.select('SPEAKER_PHONE');
    await call.audio.setProximity(true);
    await call.audio.setProximity(false);

    expect(call.manager.start).toHaveBeenCalledOnce();
    expect(call.events).toMatchObject([
      { devices: [{ route: 'wired' }, { route: 'speaker' }], currentId: 'WIRED_HEADSET' },
    ]);
    expect(call.telephony.showAudioRoute).toHaveBeenCalledWith('wired');
    expect(call.manager.chooseAudioRoute).toHaveBeenCalledWith('SPEAKER_PHONE');
    expect(call.manager.startProximitySensor).toHaveBeenCalledOnce();
    expect(call.manager.stopProximitySensor).toHaveBeenCalledOnce();
    expect(call.telephony.selectAudioDevice).not.toHaveBeenCalled();

    call.close();
    expect(call.manager.stop).toHaveBeenCalledOnce();
    expect(call.listeners()).toEqual([]);
    call.audio.open(vi.fn());
    await call.audio.select(SPEAKER.id);
    expect(call.telephony.selectAudioDevice).toHaveBeenCalledWith(SPEAKER.id);
  });

  it("follows the shade's Speaker, pressed before the devices are known, and back to the headset", () => {
    const call = openCall();
    const present = ['EARPIECE', 'SPEAKER_PHONE', 'BLUETOOTH'];
    call.telecomIsAbsent(true);
    call.managerReports(present, 'BLUETOOTH');
    call.managerReports(present, 'SPEAKER_PHONE');
    call.telecomIsAbsent(false);

    expect(call.choices()).toEqual(['SPEAKER_PHONE', 'BLUETOOTH']);
    expect(call.manager.chooseAudioRoute.mock.calls).toEqual([['SPEAKER_PHONE'], ['BLUETOOTH']]);
    expect(call.telephony.showAudioRoute.mock.calls).toEqual([['speaker']]);
  });

  it('reports no current device while a Bluetooth link comes up', () => {
    const call = openCall();
    call.telecomIsAbsent();
    call.managerReports(['EARPIECE', 'BLUETOOTH'], 'NONE');
    expect(call.events).toMatchObject([{ type: 'devices', currentId: null }]);
  });
});
