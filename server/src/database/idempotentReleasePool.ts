import pg from 'pg';

type ConnectCallback = Parameters<pg.Pool['connect']>[0];

/**
 * graphile-worker releases a client twice when its connection drops during LISTEN. pg throws on
 * the second release, which would end the process.
 */
export class IdempotentReleasePool extends pg.Pool {
  override connect(): Promise<pg.PoolClient>;
  override connect(callback: ConnectCallback): void;
  override connect(callback?: ConnectCallback) {
    if (!callback) return super.connect();

    return super.connect((error, client, releaseClient) => {
      let isReleased = false;
      callback(error, client, (releaseError) => {
        if (isReleased) return;
        isReleased = true;
        releaseClient(releaseError);
      });
    });
  }
}
