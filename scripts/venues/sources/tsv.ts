import { createReadStream, statSync } from 'node:fs';
import { PassThrough, pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import type { SourceListener, SourceVenue } from './venueRow';

const REQUIRED = ['id', 'lat', 'lng', 'category', 'name'];
/** As in "7, 150-0041 渋谷区", where a postcode follows at once. */
const NUMBER_WITHOUT_STREET = /^\d[\d-]*号?, (?=\d{3}[\d-]*(?: [^,]*)?$)/;

function rowReader(header: string): (line: string) => SourceVenue {
  const columns = header.split('\t').map(name => name.trim().toLowerCase());
  const missing = REQUIRED.filter(name => !columns.includes(name));
  if (missing.length) {
    throw new Error(`its first line names no column ${missing.join(', ')}`);
  }
  return line => {
    const cells = line.split('\t');
    const cell = (name: string) => cells[columns.indexOf(name)]?.trim() ?? '';
    return {
      id: cell('id'),
      lat: Number(cell('lat') || NaN),
      lng: Number(cell('lng') || NaN),
      category: cell('category'),
      name: cell('name'),
      address: cell('address').replace(NUMBER_WITHOUT_STREET, ''),
      cuisine: cell('cuisine'),
      otherNames: cell('latin').split(';'),
      website: cell('website'),
      phone: cell('phone'),
    };
  };
}

/** Streams a `.tsv` or `.tsv.gz` file that has a header and no quoting. */
export async function readTsv(path: string, listener: SourceListener) {
  const { size } = statSync(path);
  const file = createReadStream(path);
  const text = /\.gz$/i.test(path) ? createGunzip() : new PassThrough();
  let readRow: ReturnType<typeof rowReader> | undefined;

  function take(line: string) {
    if (!readRow) {
      readRow = rowReader(line);
    } else if (line.trim()) {
      listener.onVenue(readRow(line));
    }
  }

  let unfinished = '';
  // A failure anywhere in the pipeline is thrown by the loop.
  for await (const chunk of pipeline(
    file,
    text.setEncoding('utf8'),
    () => {},
  )) {
    const lines = (unfinished + chunk).split('\n');
    unfinished = lines.pop() ?? '';
    lines.forEach(take);
    listener.onProgress(file.bytesRead / size);
  }
  take(unfinished);
}
