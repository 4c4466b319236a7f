export type JsonObject = Record<string, unknown>;

/** Damaged input becomes an empty object or list, which validation then refuses. */
export function toObject(value: unknown): JsonObject {
  return Object(value);
}

export function toList(value: unknown): JsonObject[] {
  return Array.isArray(value) ? value.map(toObject) : [];
}
