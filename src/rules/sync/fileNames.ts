const DIGITS = 10;
const LAST_GENERATION = 10 ** DIGITS - 1;

export const isBatchName = (name: string): boolean =>
  /^\d{10}-[\w-]+\.json$/.test(name);

/** A name that sorts after `highest`, and that no other device or attempt will use. */
export function nextBatchName(highest: string | null, uuid: string): string {
  const next = Number(highest?.slice(0, DIGITS) ?? 0) + 1;
  const generation = String(Math.min(next, LAST_GENERATION));
  return `${generation.padStart(DIGITS, '0')}-${uuid.slice(-12)}.json`;
}

export const cloudPhotoName = (id: string): string => `p-${id}.jpg`;

export const photoIdOfCloudName = (name: string): string | null =>
  /^p-(.+)\.jpg$/.exec(name)?.[1] ?? null;

/** A sign is an empty file that tells other devices what became of the journal. */
export type SignKind = 'erased' | 'moved';

export const signName = (kind: SignKind, uuid: string): string =>
  `${kind}-${uuid.slice(-12)}.json`;

export const signKindOf = (name: string): SignKind | null =>
  (/^(erased|moved)-[\w-]+\.json$/.exec(name)?.[1] as SignKind) ?? null;
