import { rm } from 'node:fs/promises';
import { until } from '../../engine-contract/until';
import { TONES_HZ } from './fixtures';
import { Kamailio, PHONE_EXTENSION } from './kamailio';
import { Network } from './network';
import { Peer, type PeerKind, type PeerPlace } from './peer';

export const PHONE_PLACE: PeerPlace = {
  side: 'phone',
  extension: PHONE_EXTENSION,
  toneHz: TONES_HZ[0],
};

/** A PBX on a network of its own. */
export class Lab {
  readonly network = new Network();
  readonly pbx = new Kamailio(this.network);
  private farEnds = 0;

  /** The next free extension beside the PBX. */
  farPlace(): PeerPlace {
    const toneHz = TONES_HZ[++this.farEnds];
    if (!toneHz) throw new Error('The lab has no extension left');
    return { side: 'pbx', extension: String(Number(PHONE_EXTENSION) + this.farEnds), toneHz };
  }

  /** Starts a softphone and waits until it has registered. */
  async peer(kind: PeerKind, place = this.farPlace()): Promise<Peer> {
    const since = performance.now();
    const peer = new Peer(this.network, kind, place);
    await until(`${kind.name} to register`, () => this.pbx.registered(place.extension, since)[0]);
    return peer;
  }
}

/** Gives `use` a new lab and takes it down afterwards. The logs are kept only after a failure. */
export async function withLab<Result>(use: (lab: Lab) => Promise<Result>): Promise<Result> {
  const lab = new Lab();
  const { folder } = lab.network;
  const result = await lab.pbx
    .start()
    .then(() => use(lab))
    .catch((cause: unknown) => {
      throw new Error(`${String(cause)}\nThe logs are in ${folder}`, { cause });
    })
    .finally(() => lab.network.close());
  await rm(folder, { recursive: true, maxRetries: 3 });
  return result;
}
