import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

export const NOT_FOOD_FOLDER = '_nonfood';
export const HALVES = ['tuning', 'held-out'];

export interface LabelledPhoto {
  /** The name of the photo's folder. */
  label: string;
  file: string;
}

export const isFood = ({ label }: Pick<LabelledPhoto, 'label'>) =>
  label !== NOT_FOOD_FOLDER;

/** Dishes, and non-food photos, are dealt into the two halves in name order. */
export function labelledPhotos(folder: string, half: string | undefined) {
  const inHalf = (_: string, index: number) =>
    !half || HALVES[index % 2] === half;
  const photosOf = (label: string) =>
    readdirSync(join(folder, label))
      .filter(name => /\.jpe?g$/i.test(name))
      .sort();
  const folders = readdirSync(folder)
    .filter(name => statSync(join(folder, name)).isDirectory())
    .sort();
  const dishes = folders
    .filter(name => name !== NOT_FOOD_FOLDER)
    .filter(inHalf);
  return folders.flatMap(label =>
    photosOf(label)
      .filter(label === NOT_FOOD_FOLDER ? inHalf : () => dishes.includes(label))
      .map(name => ({ label, file: join(folder, label, name) })),
  );
}
