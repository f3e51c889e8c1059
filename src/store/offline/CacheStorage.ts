import type { ZodType } from 'zod/v3';
import { reportError } from '../../services';
import type { KeyValueStorage } from '../../services/KeyValueStorage';
import { createSerialRunner } from './createSerialRunner';

/** Every stored key with this prefix is removed when the session ends. */
const CACHE_KEY_PREFIX = 'cache.';

/** One session's stored copies of server data. They can be fetched again, unlike the queue. */
export class CacheStorage {
  isClosed = false;
  private readonly runSerially = createSerialRunner();
  private readonly storage: KeyValueStorage;

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
  }

  /** Resolves to null for a value that is absent, unreadable or in another version's shape. */
  read<Value>(key: string, schema: ZodType<Value>): Promise<Value | null> {
    return this.runSerially(async () => {
      try {
        const json = await this.storage.getItem(CACHE_KEY_PREFIX + key);
        return json === null ? null : schema.parse(JSON.parse(json));
      } catch (error) {
        reportError('Cannot read a cached value', error);
        return null;
      }
    });
  }

  /** Writes `values` in one transaction. Does nothing after `close`. */
  write(values: Record<string, unknown>): Promise<void> {
    const entries = Object.entries(values).map(([key, value]) => [
      CACHE_KEY_PREFIX + key,
      JSON.stringify(value),
    ]);
    return this.runSerially(async () => {
      if (!this.isClosed) {
        await this.storage.setMany(Object.fromEntries(entries));
      }
    });
  }

  async removeByPrefix(prefix: string): Promise<void> {
    if (!this.isClosed) {
      await this.runSerially(async () => {
        const keys = await this.storage.getAllKeys();
        await this.storage.removeMany(
          keys.filter(key => key.startsWith(CACHE_KEY_PREFIX + prefix)),
        );
      });
    }
  }

  /** Removes every value, and ignores the writes of requests that are still in flight. */
  close(): Promise<void> {
    const removal = this.removeByPrefix('');
    this.isClosed = true;
    return removal;
  }
}
