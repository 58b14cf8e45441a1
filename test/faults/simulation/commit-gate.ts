/** Holds the server's pushes just before COMMIT, so that two of them overlap in a fixed order. */
import type pg from 'pg';

export class CommitGate {
  /** The functions that release the held commits, oldest first. */
  readonly heldCommits: (() => void)[] = [];
  isClosed = false;
  private readonly wrappedClients = new WeakSet<pg.PoolClient>();

  attachToPool(pool: pg.Pool): void {
    pool.on('acquire', (client) => {
      if (!this.wrappedClients.has(client)) this.wrapClient(client);
    });
  }

  open(): void {
    this.isClosed = false;
    for (const releaseCommit of this.heldCommits.splice(0)) releaseCommit();
  }

  private wrapClient(client: pg.PoolClient): void {
    this.wrappedClients.add(client);
    const sendQuery = client.query.bind(client);
    let isPush = false;
    client.query = (query, ...parameters) => {
      const text = query.text ?? query;
      if (text.includes('applied_operations')) isPush = true;
      const mustHold = this.isClosed && isPush && text === 'commit';
      if (text === 'commit' || text === 'rollback') isPush = false;
      if (!mustHold) return sendQuery(query, ...parameters);
      return new Promise<void>((resolve) => this.heldCommits.push(resolve)).then(() =>
        sendQuery(query, ...parameters),
      );
    };
  }
}
