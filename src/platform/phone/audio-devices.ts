import { DeviceEventEmitter } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { telephony } from '../../../modules/telephony';
import { createAudioOwner } from './audio/audio-owner';
import { createInCallAudio } from './audio/incall-audio';

export const phoneAudioDevices = createAudioOwner(
  telephony,
  createInCallAudio(InCallManager, DeviceEventEmitter),
);
