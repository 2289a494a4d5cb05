import type { ImportSource, SourceRow } from '@/types/imports';
import { mapPaced, type Pace, stretch } from '@/utils/pace';
import { checkRowCount } from '../refusals';
import {
  descendants,
  htmlToText,
  parseXml,
  textAt,
  type XmlElement,
} from './markup';

const PLAIN_MARKER = /^(?:waypoint|wpt|user|dot|flag|pin)\b/i;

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
      date: textAt(waypoint, 'time'),
      notes: [...new Set(notes)].filter(Boolean).join('\n'),
      address: textAt(waypoint, 'extensions', 'address'),
      category: telling('sym'),
    },
    // OsmAnd writes a favourite's group here.
    tags: [telling('type')],
  };
}

export async function readGpx(text: string, pace: Pace): Promise<ImportSource> {
  const root = await parseXml(text, stretch(pace, 0, 0.7));
  const waypoints = descendants(root, 'wpt');
  checkRowCount(waypoints.length);
  const hasRoutes = descendants(root, 'trk', 'rte').length > 0;
  return {
    format: 'GPX',
    rows: await mapPaced(waypoints, stretch(pace, 0.7, 1), waypointRow),
    notices: hasRoutes
      ? ['Its tracks and routes are left out, since only waypoints are places.']
      : [],
  };
}
