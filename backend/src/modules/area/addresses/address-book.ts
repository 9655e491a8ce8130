import type { Address } from '@homebell/domain';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { DataSource, Raw } from 'typeorm';
import { Config } from '../../../config/config.ts';
import { readAddressFile } from './address-file.ts';
import { AddressEntity } from './address.entity.ts';
import { likeness, type Term } from './likeness.ts';
import { loadAddresses } from './load-addresses.ts';
import { type Candidate, rankAddresses } from './rank-addresses.ts';
import { readingsOf, spellsOut, withoutNumbers } from './readings.ts';
import { hasDigit } from './words.ts';

const REMEMBERED_TERMS = 1000;
const MAX_CANDIDATES = 100;

function distinctAddresses(candidates: Candidate[]): Address[] {
  const addresses = candidates.map(({ label, addressText, lat, lng }) => ({
    label,
    addressText,
    lat,
    lng,
  }));
  return [...new Map(addresses.map((address) => [JSON.stringify(address), address])).values()];
}

/** Searches the area's houses, streets, schools and venues. */
@Injectable()
export class AddressBook implements OnModuleInit {
  /** The area's words, numbers aside. A typo is resolved against these, before any query. */
  private vocabulary: string[] = [];

  /** Each key press repeats the words before it, and so does each reading. */
  private readonly clauses = new LRUCache<string, string, Term>({
    max: REMEMBERED_TERMS,
    memoMethod: (_key, _stale, { context }) => `(${this.spellingsOf(context).join(' | ')})`,
  });

  constructor(
    private readonly db: DataSource,
    private readonly config: Config,
  ) {}

  async onModuleInit(): Promise<void> {
    await loadAddresses(this.db, await readAddressFile(this.config.areaDir));
    const rows = await this.db.query<{ word: string }[]>(
      `SELECT word FROM ts_stat('SELECT all_words FROM addresses') WHERE word !~ '[0-9]'`,
    );
    this.vocabulary = rows.map(({ word }) => word);
  }

  /** The matches among the area's addresses and the caller's own, the likeliest first. */
  async search(typed: string, ownPlaces: Address[]): Promise<Address[]> {
    const own = ownPlaces.map((place): Candidate => ({ ...place, kind: 'own' }));
    const found = await this.match(typed, own);
    if (!hasDigit(typed) || found.some((address) => spellsOut(typed, address))) {
      return distinctAddresses(found);
    }

    // Many streets have no numbers on the map. For 14 Mill Lane, Mill Lane beats 14 Hill Lane.
    const unnumbered = await this.match(withoutNumbers(typed), own);
    const missedStreets = unnumbered
      .filter((address) => address.kind === 'street' && spellsOut(typed, address))
      .filter(({ label }) => !found.some(({ addressText }) => addressText.includes(label)));
    return distinctAddresses(found.length > 0 ? [...missedStreets, ...found] : unnumbered);
  }

  private async match(typed: string, own: Candidate[]): Promise<Candidate[]> {
    for (const terms of readingsOf(typed)) {
      const found = rankAddresses(terms, [...own, ...(await this.findCandidates(terms))]);
      if (found.length > 0) return found;
    }
    return [];
  }

  /** Labels are asked for apart, or Newport Road would be lost among all the roads of Newport. */
  private async findCandidates(terms: Term[]): Promise<Candidate[]> {
    const query = terms
      .map((term) => this.clauses.memo(JSON.stringify(term), { context: term }))
      .join(' & ');
    const findBy = (column: 'labelWords' | 'allWords') =>
      this.db.manager.find(AddressEntity, {
        where: { [column]: Raw((words) => `${words} @@ CAST(:query AS tsquery)`, { query }) },
        order: { id: 'ASC' },
        take: MAX_CANDIDATES,
      });
    const anywhere = await findBy('allWords');
    return anywhere.length < MAX_CANDIDATES
      ? anywhere
      : [...(await findBy('labelWords')), ...anywhere];
  }

  /** Terms hold only letters and digits, so they are safe in a tsquery. `:*` matches any ending. */
  private spellingsOf(term: Term): string[] {
    const alike = this.vocabulary.filter((word) => likeness(term, word) > 0);
    if (!term.isLast) return [term.text, ...alike];
    return [`${term.text}:*`, ...alike.filter((word) => !word.startsWith(term.text))];
  }
}
