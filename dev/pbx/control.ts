import { urlOf, type Ports } from '../stack/addresses';
import { post } from '../world/post';

export interface PbxSwitches {
  /** Stopping closes the domain's connections and refuses new ones. */
  running: boolean;
  /** Without the webhook the server hears of no call, and no sleeping phone is woken. */
  webhook: boolean;
}

export interface PbxStatus extends PbxSwitches {
  /** The extension of each registered phone. */
  registered: string[];
}

/** Changes one domain of the running dev PBX, or with no changes only reads it. */
export function controlPbx(
  ports: Ports,
  domain: string,
  changes: Partial<PbxSwitches> = {},
): Promise<PbxStatus> {
  return post(`${urlOf(ports.pbx)}/control`, { domain, ...changes });
}
