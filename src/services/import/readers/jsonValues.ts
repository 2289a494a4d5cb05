export type JsonObject = Record<string, unknown>;

export const objectOf = (value: unknown): JsonObject =>
  typeof value === 'object' && value ? (value as JsonObject) : {};

export const arrayOf = (value: unknown): unknown[] =>
  Array.isArray(value) ? value : [];

export function textOf(value: unknown): string {
  if (typeof value === 'number') {
    // A fourth decimal keeps 12.345 from being read as twelve thousand.
    return String(value).replace(/\.\d{3}$/, '$&0');
  }
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  return typeof value === 'string' ? value : '';
}
