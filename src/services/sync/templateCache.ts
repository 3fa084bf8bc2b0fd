import type { KeyValueStore } from '../../device/storage';
import type { EmployeeTemplates, TemplatePage } from '../../redux/api/generatedApi';
import { MODEL_ID } from '../face/faceVector';
import { buildTemplateIndex, packTemplates, type TemplateIndex } from '../face/templateIndex';
import { createDeltaFeed, type DeltaFeed } from './deltaFeed';

// Keys and the cursor carry the model id, so a build with another model starts a full sync.
const KEY_PREFIX = `templates:${MODEL_ID}:`;

export interface TemplateCache {
  hasTemplates(employeeId: string): boolean;
  /** Rebuilds the index on the first call after a change. */
  getIndex(): TemplateIndex;
  feed: DeltaFeed<TemplatePage>;
}

function areBuffersEqual(first: ArrayBuffer, second: ArrayBuffer | undefined): boolean {
  if (first.byteLength !== second?.byteLength) {
    return false;
  }
  const secondWords = new Uint32Array(second);
  return new Uint32Array(first).every((word, index) => word === secondWords[index]);
}

export function createTemplateCache(store: KeyValueStore): TemplateCache {
  let index: TemplateIndex | null = null;

  function storeTemplates({ employeeId, modelId, templates }: EmployeeTemplates): void {
    const key = KEY_PREFIX + employeeId;
    const storedBuffer = store.getBuffer(key);
    if (modelId === MODEL_ID && templates.length > 0) {
      const buffer = packTemplates(templates);
      // MMKV appends every write to its file, even of an unchanged value.
      if (!areBuffersEqual(buffer, storedBuffer)) {
        store.set(key, buffer);
        index = null;
      }
    } else if (storedBuffer) {
      store.remove(key);
      index = null;
    }
  }

  function loadIndex(): TemplateIndex {
    return buildTemplateIndex(
      store.getAllKeys().flatMap(key => {
        const templates = key.startsWith(KEY_PREFIX) && store.getBuffer(key);
        return templates ? { id: key.slice(KEY_PREFIX.length), templates } : [];
      }),
    );
  }

  return {
    hasTemplates: employeeId => store.getBuffer(KEY_PREFIX + employeeId) !== undefined,
    getIndex: () => (index ??= loadIndex()),
    feed: createDeltaFeed<TemplatePage>(store, MODEL_ID, {
      storeRecords(page) {
        page.items.forEach(storeTemplates);
        return page.items.length;
      },
      clearRecords() {
        index = null;
      },
    }),
  };
}
