import type { ImportSource, SourceRow } from '@/types/imports';
import { htmlToText } from './html';
import { sourceOf } from './source';
import type { TextFile } from './text';
import { eachElement, textAt, type XmlElement } from './xml';

const PLAIN_MARKER = /^(?:waypoint|wpt|user|dot|flag|pin)\b/i;
const ROUTES_NOTICE =
  'Its tracks and routes are left out, since only waypoints are places.';

function waypointRow(waypoint: XmlElement): SourceRow {
  const telling = (...path: string[]) => {
    const text = textAt(waypoint, ...path);
    return PLAIN_MARKER.test(text) ? '' : text;
  };
  const notes = ['desc', 'cmt'].map(name => htmlToText(textAt(waypoint, name)));
  return {
    cells: {
      name: textAt(waypoint, 'name'),
      lat: waypoint.attributes.lat,
      lng: waypoint.attributes.lon,
      savedDate: textAt(waypoint, 'time'),
      notes: [...new Set(notes)].filter(Boolean).join('\n'),
      address: textAt(waypoint, 'extensions', 'address'),
      category: telling('sym'),
    },
    // OsmAnd writes a favourite's group here.
    tags: [telling('type')],
  };
}

export async function readGpx(file: TextFile): Promise<ImportSource> {
  const rows: SourceRow[] = [];
  const notices = new Set<string>();
  const route = () => notices.add(ROUTES_NOTICE);
  const wpt = (waypoint: XmlElement) => {
    file.tally(0);
    rows.push(waypointRow(waypoint));
  };
  await eachElement(file, { wpt, trk: route, rte: route }, ['trk', 'rte']);
  const parts = [{ name: file.name, rows }];
  return sourceOf('GPX', { parts, notices: [...notices] });
}
