import type { Peer } from './peer.ts';

/** Open sockets by a key that several may share. */
export class PeerGroups {
  private readonly groups = new Map<string, Peer[]>();

  of(key: string): readonly Peer[] {
    return this.groups.get(key) ?? [];
  }

  keys(): string[] {
    return [...this.groups.keys()];
  }

  everyone(): Peer[] {
    return [...this.groups.values()].flat();
  }

  add(key: string, peer: Peer): void {
    this.groups.set(key, [...this.of(key), peer]);
  }

  remove(key: string, peer: Peer): void {
    const rest = this.of(key).filter((other) => other !== peer);
    if (rest.length > 0) this.groups.set(key, rest);
    else this.groups.delete(key);
  }
}
