import type { QueryClient, QueryFilters } from '@tanstack/react-query';
import type { Resource } from '../../queries/query.hooks.ts';

const GATHER_MS = 100;

/** Reads outdated queries again, once for a burst such as a new package's forty rides. */
export class CacheRefresher {
  private readonly queryClient: QueryClient;
  private readonly waiting = new Set<Resource>();

  constructor(queryClient: QueryClient) {
    this.queryClient = queryClient;
  }

  refresh(resource: Resource): void {
    if (this.waiting.has(resource)) return;
    this.waiting.add(resource);
    setTimeout(() => {
      this.waiting.delete(resource);
      void this.readAgain({ queryKey: [resource] });
    }, GATHER_MS);
  }

  refreshAll(): void {
    void this.readAgain({});
  }

  /** A read that is under way may have been answered before the change, so another follows it. */
  private async readAgain(filters: QueryFilters): Promise<void> {
    const underWay = this.queryClient
      .getQueryCache()
      .findAll({ ...filters, fetchStatus: 'fetching' });
    await this.queryClient.invalidateQueries(filters, { cancelRefetch: false });
    await this.queryClient.invalidateQueries({ predicate: (query) => underWay.includes(query) });
  }
}
