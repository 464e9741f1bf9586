import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { CACHE } from '../paths';
import { Program } from './program';

export const PBX_ADDRESS = '10.77.0.1';

/** The phone under test is alone on its side. Everything else runs beside the PBX. */
export type Side = 'pbx' | 'phone';
const SIDES: Side[] = ['pbx', 'phone'];

const open = new Set<Network>();
process.on('exit', () => open.forEach((network) => network.close()));
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));

let created = 0;

/** Two network namespaces joined by one cable, with no way out, and the programs inside them. */
export class Network {
  private readonly name = `offhook-${process.pid}-${++created}`;
  private readonly programs = new Set<Program>();
  private moves = 0;
  /** Does nothing beside the PBX, so that `/proc` shows the sockets there. */
  private readonly lookout: Program;

  /** Holds the settings and logs of its programs. */
  readonly folder = path.join(CACHE, 'runs', this.name);

  constructor() {
    mkdirSync(this.folder, { recursive: true });
    for (const side of SIDES) execFileSync('ip', ['netns', 'add', this.namespace(side)]);
    open.add(this);
    this.ip('pbx', `link add eth0 type veth peer name eth0 netns ${this.namespace('phone')}`);
    for (const side of SIDES) {
      this.ip(side, 'link set lo up', 'link set eth0 addrgenmode none', 'link set eth0 up');
    }
    this.lookout = this.run('pbx', 'lookout', ['cat']);
    this.setAddress('pbx', PBX_ADDRESS);
    this.changePhoneAddress();
  }

  run(side: Side, name: string, command: string[], folder = this.folder): Program {
    const program = new Program(name, this.namespace(side), command, folder);
    this.programs.add(program);
    return program.on('exit', () => this.programs.delete(program));
  }

  /** Whether a program beside the PBX has this port open. */
  listens(protocol: 'tcp' | 'udp', port: number): boolean {
    const socket = `:${port.toString(16).toUpperCase().padStart(4, '0')} 00000000:0000`;
    return readFileSync(`/proc/${this.lookout.pid}/net/${protocol}`, 'utf8').includes(socket);
  }

  /** As when a phone moves from Wi-Fi to mobile data: its old address is simply gone. */
  changePhoneAddress(): void {
    this.setAddress('phone', `10.77.0.${2 + (this.moves++ % 200)}`);
  }

  /** Drops the packets that match an nftables rule on arrival, so that no sender sees an error. */
  drop(rule: string, sides = SIDES): void {
    const table = `table inet faults { chain arriving { type filter hook input priority 0; ${rule} counter drop; }; }`;
    for (const side of sides) this.nft(side, table);
  }

  /** Whether a packet has been dropped since the last `heal`. */
  hasDropped(side: Side): boolean {
    return /counter packets [1-9]/.test(this.nft(side, 'list ruleset'));
  }

  heal(): void {
    for (const side of SIDES) this.nft(side, 'flush ruleset');
  }

  close(): void {
    open.delete(this);
    for (const program of this.programs) program.kill();
    for (const side of SIDES) execFileSync('ip', ['netns', 'delete', this.namespace(side)]);
  }

  private namespace(side: Side): string {
    return `${this.name}-${side}`;
  }

  // The default route leads nowhere. Phones use it to choose their own address.
  private setAddress(side: Side, address: string): void {
    const route = 'route replace default dev eth0';
    this.ip(side, 'address flush dev eth0', `address add ${address}/24 dev eth0`, route);
  }

  private ip(side: Side, ...commands: string[]): void {
    execFileSync('ip', ['-n', this.namespace(side), '-batch', '-'], { input: commands.join('\n') });
  }

  private nft(side: Side, command: string): string {
    return execFileSync('ip', ['netns', 'exec', this.namespace(side), 'nft', command]).toString();
  }
}
