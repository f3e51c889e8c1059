import { z } from 'zod/v3';
import type { DirectoryChanges, Member } from '../../api';
import { operations } from '../../api/generated/operations';
import type { HttpClient } from '../../api/HttpClient';
import type { CalendarDate } from '../../utils';
import type { CacheStorage } from './CacheStorage';
import { createCoalescedTask } from './createCoalescedTask';
import { buildDirectoryEntries } from './directorySearch';
import type { DirectoryEntry } from './directorySearch';

/** A chunk is about 100 kB, and under 600 kB with every field at its limit. */
export const CHUNK_CAPACITY = 200;
const PAGE_LIMIT = 200;

const { path, responseSchema } = operations.listDirectoryChanges;

const manifestSchema = z.object({
  cursor: z.string().nullable(),
  chunkCount: z.number(),
  /** False until the first download has reached its last page. */
  isComplete: z.boolean(),
});

type Manifest = z.infer<typeof manifestSchema>;

const EMPTY_MANIFEST: Manifest = {
  cursor: null,
  chunkCount: 0,
  isComplete: false,
};

/** The stored copy of one branch's members. */
export class MemberDirectory {
  /** Fetches and stores the changes since the last sync. */
  readonly sync = createCoalescedTask(() => this.fetchChanges());
  private manifest = EMPTY_MANIFEST;
  private chunks: Member[][] = [];
  private chunkIndexes = new Map<string, number>();
  private prepared: { today: CalendarDate; entries: DirectoryEntry[] } | null =
    null;
  private readonly loading: Promise<void>;
  private readonly keyPrefix: string;
  private readonly url: string;
  private readonly storage: CacheStorage;
  private readonly httpClient: HttpClient;

  constructor(branchId: string, storage: CacheStorage, httpClient: HttpClient) {
    this.keyPrefix = `directory.${branchId}.`;
    this.url = path.replace('{id}', branchId);
    this.storage = storage;
    this.httpClient = httpClient;
    this.loading = this.load();
  }

  /** Resolves to the members in name order, or to null before the first download has finished. */
  async listEntries(today: CalendarDate): Promise<DirectoryEntry[] | null> {
    await this.loading;
    if (!this.manifest.isComplete) {
      return null;
    }
    if (this.prepared?.today !== today) {
      const entries = buildDirectoryEntries(this.chunks.flat(), today);
      this.prepared = { today, entries };
    }
    return this.prepared.entries;
  }

  /** If any part is unreadable the copy stays empty, and the next sync replaces it. */
  private async load(): Promise<void> {
    const { storage, keyPrefix } = this;
    const manifest = await storage.read(`${keyPrefix}manifest`, manifestSchema);
    if (manifest === null) {
      return;
    }
    const chunks = await Promise.all(
      Array.from({ length: manifest.chunkCount }, (_, index) =>
        storage.read(keyPrefix + index, responseSchema.shape.members),
      ),
    );
    if (chunks.every(chunk => chunk !== null)) {
      this.commit(manifest, new Map((chunks as Member[][]).entries()));
    }
  }

  private async fetchChanges(): Promise<void> {
    await this.loading;
    let hasMore = true;
    while (hasMore && !this.storage.isClosed) {
      const params = { cursor: this.manifest.cursor, limit: PAGE_LIMIT };
      const changes = responseSchema.parse(
        await this.httpClient.sendRequest({ url: this.url, params }),
      ) as DirectoryChanges;
      if (changes.isReset) {
        await this.reset();
      }
      await this.applyChanges(changes);
      hasMore = changes.hasMore;
    }
  }

  private async reset(): Promise<void> {
    this.manifest = EMPTY_MANIFEST;
    this.chunks = [];
    this.chunkIndexes.clear();
    this.prepared = null;
    await this.storage.removeByPrefix(this.keyPrefix);
  }

  private async applyChanges(changes: DirectoryChanges): Promise<void> {
    const changedChunks = this.buildChangedChunks(changes);
    const manifest: Manifest = {
      cursor: changes.cursor,
      chunkCount: Math.max(
        this.chunks.length,
        ...[...changedChunks.keys()].map(index => index + 1),
      ),
      isComplete: this.manifest.isComplete || !changes.hasMore,
    };
    if (
      manifest.cursor === this.manifest.cursor &&
      manifest.isComplete === this.manifest.isComplete
    ) {
      return;
    }
    await this.storage.write({
      ...Object.fromEntries(
        [...changedChunks].map(([index, chunk]) => [
          this.keyPrefix + index,
          chunk,
        ]),
      ),
      [`${this.keyPrefix}manifest`]: manifest,
    });
    this.commit(manifest, changedChunks);
    changes.removedIds.forEach(id => this.chunkIndexes.delete(id));
  }

  /** A member stays in one chunk for good, and a new member goes to the first chunk with room. */
  private buildChangedChunks({
    members,
    removedIds,
  }: DirectoryChanges): Map<number, Member[]> {
    const changedChunks = new Map<number, Member[]>();
    const getChunk = (index: number): Member[] =>
      changedChunks.get(index) ?? this.chunks[index] ?? [];
    const omitMember = (index: number, id: string): Member[] =>
      getChunk(index).filter(member => member.id !== id);

    for (const id of removedIds) {
      const index = this.chunkIndexes.get(id);
      if (index !== undefined) {
        changedChunks.set(index, omitMember(index, id));
      }
    }
    let freeIndex = 0;
    for (const member of members) {
      while (getChunk(freeIndex).length >= CHUNK_CAPACITY) {
        freeIndex += 1;
      }
      const index = this.chunkIndexes.get(member.id) ?? freeIndex;
      changedChunks.set(index, [...omitMember(index, member.id), member]);
    }
    return changedChunks;
  }

  private commit(manifest: Manifest, chunks: Map<number, Member[]>): void {
    this.manifest = manifest;
    this.prepared = null;
    chunks.forEach((chunk, index) => {
      this.chunks[index] = chunk;
      chunk.forEach(member => this.chunkIndexes.set(member.id, index));
    });
  }
}
