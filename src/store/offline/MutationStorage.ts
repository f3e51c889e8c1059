import { reportError } from '../../services';
import type { KeyValueStorage } from '../../services/KeyValueStorage';
import { createSerialRunner } from './createSerialRunner';
import { parseMutation } from './queuedMutation';
import type { QueuedMutation } from './queuedMutation';

// One key per item: no value grows with the queue, and no write touches another item.
const KEY_PREFIX = 'queue.';

/** The queued items of every user of this phone. Memory changes only after storage has. */
export class MutationStorage {
  /** In queue order. */
  mutations: readonly QueuedMutation[] = [];
  /** The number of stored values that this version cannot read. They are left as they are. */
  unreadableCount = 0;
  private isLoaded = false;
  private readonly runSerially = createSerialRunner();
  private readonly storage: KeyValueStorage;
  private readonly onChange: () => void;

  constructor(storage: KeyValueStorage, onChange: () => void) {
    this.storage = storage;
    this.onChange = onChange;
  }

  /** Reads the stored items, unless an earlier call has. */
  load(): Promise<void> {
    return this.runSerially(() => this.readAll());
  }

  find(id: string): QueuedMutation | undefined {
    return this.mutations.find(mutation => mutation.request.id === id);
  }

  /** Puts the item that `build` returns at the end of the queue, replacing one with its id. */
  append(build: (sequence: number) => QueuedMutation): Promise<void> {
    return this.runSerially(async () => {
      await this.readAll();
      await this.write(build((this.mutations.at(-1)?.sequence ?? 0) + 1));
    });
  }

  /**
   * Replaces the item with the result of `change`, or removes it for null, with
   * no other write in between. Resolves to false when there is no such item.
   */
  update(
    id: string,
    change: (mutation: QueuedMutation) => QueuedMutation | null,
  ): Promise<boolean> {
    return this.runSerially(async () => {
      await this.readAll();
      const mutation = this.find(id);
      if (mutation === undefined) {
        return false;
      }
      const changed = change(mutation);
      if (changed === null) {
        await this.storage.removeItem(KEY_PREFIX + id);
        this.setMutations(this.mutations.filter(other => other !== mutation));
      } else if (changed !== mutation) {
        await this.write(changed);
      }
      return true;
    });
  }

  private async write(mutation: QueuedMutation): Promise<void> {
    const { id } = mutation.request;
    const json = JSON.stringify(mutation);
    // Parsing first refuses an item that could not be read after a restart.
    const stored = parseMutation(json);
    await this.storage.setItem(KEY_PREFIX + id, json);
    this.setMutations([
      ...this.mutations.filter(other => other.request.id !== id),
      stored,
    ]);
  }

  private async readAll(): Promise<void> {
    if (this.isLoaded) {
      return;
    }
    const keys = (await this.storage.getAllKeys()).filter(key =>
      key.startsWith(KEY_PREFIX),
    );
    const values = await Promise.all(keys.map(key => this.read(key)));
    const mutations = values.filter(value => value !== null);
    this.unreadableCount = keys.length - mutations.length;
    this.isLoaded = true;
    this.setMutations(mutations);
  }

  private async read(key: string): Promise<QueuedMutation | null> {
    try {
      return parseMutation((await this.storage.getItem(key)) ?? '');
    } catch (error) {
      reportError('Cannot read a queued mutation; it stays in storage', error);
      return null;
    }
  }

  private setMutations(mutations: QueuedMutation[]): void {
    this.mutations = mutations.sort(
      (left, right) => left.sequence - right.sequence,
    );
    this.onChange();
  }
}
