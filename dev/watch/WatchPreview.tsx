import { useMemo, useState, useSyncExternalStore } from 'react';
import { directionsUrl } from '@/rules/places/directions';
import type { Point } from '@/types/geo';
import type { WatchPlace } from '@/types/watch';
import { showHostNotice } from '../browser/notices';
import { onSettingsChange, readSettings } from '../settings';
import { lastSent } from './link';
import { decodeList, offerList, storedPayload } from './listStore';
import { Mark } from './marks';
import { nearby } from './nearby';
import { NearbyFace, PlaceFace } from './screens';
import './watch.css';

const startDirections = (place: WatchPlace) =>
  showHostNotice(
    readSettings().mapsApp
      ? `The watch’s maps app opens ${directionsUrl('geo', place)}`
      : 'No maps app answered on the watch',
  );

/** Stands in for the watchOS and Wear OS apps, showing the list that the phone really sent. */
export function WatchPreview({ position }: { position: Point | null }) {
  const payload = useSyncExternalStore(onSettingsChange, lastSent);
  const list = useMemo(() => {
    offerList(localStorage, payload);
    return decodeList(storedPayload(localStorage));
  }, [payload]);
  const [opened, setOpened] = useState<WatchPlace | null>(null);
  const place = list?.places.find(
    ({ name, lat, lng }) =>
      name === opened?.name && lat === opened.lat && lng === opened.lng,
  );
  if (opened && !place) {
    setOpened(null);
  }

  return (
    <section className="watch" aria-label="Watch">
      <div className="watch-case">
        <header>
          {place ? (
            <button aria-label="Back to Nearby" onClick={() => setOpened(null)}>
              <Mark name="back" />
              Nearby
            </button>
          ) : (
            <h2>Nearby</h2>
          )}
        </header>
        <div className="watch-face" key={place ? 'place' : 'nearby'}>
          {place ? (
            <PlaceFace
              place={place}
              onDirections={() => startDirections(place)}
            />
          ) : (
            <NearbyFace nearby={nearby(list, position)} onOpen={setOpened} />
          )}
        </div>
      </div>
    </section>
  );
}
