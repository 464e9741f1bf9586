import { IconBluetooth, IconCar, IconHeadphones } from '@tabler/icons-react';
import { FAULTY_HEADSET } from '../../browser/system/headsets';

/** How the page shows the audio devices of dev/browser/system/headsets.ts. */
export const HEADSET_LOOKS = [
  { id: 'bluetooth', label: 'Bluetooth', icon: IconBluetooth, hint: 'Connect a Bluetooth headset' },
  { id: 'wired', label: 'Wired', icon: IconHeadphones, hint: 'Plug in a wired headset' },
  { id: FAULTY_HEADSET, label: 'Faulty kit', icon: IconCar, hint: 'Pair a kit that never links' },
];

export const BUILT_IN_LOOKS = [
  { id: 'earpiece', label: 'Earpiece' },
  { id: 'speaker', label: 'Speaker' },
];
