import { decodeFaceVector, VECTOR_BYTE_COUNT, VECTOR_LENGTH } from './faceVector';

export interface TemplateEntry {
  /** The id of an employee or of a visit. */
  id: string;
  /** The result of `packTemplates`. */
  templates: ArrayBuffer;
}

/** Row `n` of `vectors` is a template of `ids[n]`. */
export interface TemplateIndex {
  ids: string[];
  vectors: Float32Array;
}

/** Converts one person's base64 vectors to the binary form that the terminal stores. */
export function packTemplates(encodedVectors: string[]): ArrayBuffer {
  const values = new Float32Array(encodedVectors.length * VECTOR_LENGTH);
  encodedVectors.forEach((encodedVector, row) => {
    values.set(decodeFaceVector(encodedVector), row * VECTOR_LENGTH);
  });
  return values.buffer;
}

/** Copies the templates, so the caller can release `entries`. */
export function buildTemplateIndex(entries: TemplateEntry[]): TemplateIndex {
  const byteCount = entries.reduce((total, entry) => total + entry.templates.byteLength, 0);
  const bytes = new Uint8Array(byteCount);
  const ids: string[] = [];
  for (const { id, templates } of entries) {
    const rowCount = templates.byteLength / VECTOR_BYTE_COUNT;
    if (!Number.isInteger(rowCount)) {
      throw new RangeError(
        `templates.byteLength of id=${id} must be a multiple of ${VECTOR_BYTE_COUNT}, got ${templates.byteLength}`,
      );
    }
    bytes.set(new Uint8Array(templates), ids.length * VECTOR_BYTE_COUNT);
    for (let row = 0; row < rowCount; row++) {
      ids.push(id);
    }
  }
  return { ids, vectors: new Float32Array(bytes.buffer) };
}
