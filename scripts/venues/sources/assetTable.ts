import { readFileSync } from 'node:fs';
import Papa from 'papaparse';

/** The rows of one of the project's own small `.tsv` files. */
export const readAssetTable = <Column extends string>(path: string) =>
  Papa.parse<Record<Column, string>>(readFileSync(path, 'utf8'), {
    delimiter: '\t',
    header: true,
    skipEmptyLines: true,
  }).data;
