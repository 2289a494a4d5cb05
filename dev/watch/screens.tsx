import type { WatchPlace } from '@/types/watch';
import { Mark, type MarkName, WatchStars } from './marks';
import type { Nearby } from './nearby';

interface WatchNoticeProps {
  mark: MarkName;
  title: string;
  hint: string;
}

const WatchNotice = ({ mark, title, hint }: WatchNoticeProps) => (
  <div className="watch-notice">
    <Mark name={mark} />
    <h3>{title}</h3>
    <small>{hint}</small>
  </div>
);

interface NearbyFaceProps {
  nearby: Nearby;
  onOpen(place: WatchPlace): void;
}

export function NearbyFace({ nearby, onOpen }: NearbyFaceProps) {
  switch (nearby.state) {
    case 'noLocation':
      return (
        <WatchNotice
          mark="arrow"
          title="Enable location on watch"
          hint="Spoonmark needs it to find your favourites nearby."
        />
      );
    case 'noFavourites':
      return (
        <WatchNotice
          mark="heart"
          title="No favourites yet"
          hint="Heart a place or give it 4 stars in Spoonmark on your phone."
        />
      );
    case 'noneNearby':
      return (
        <WatchNotice
          mark="pin"
          title="No favourites nearby"
          hint={`None within ${nearby.radius}. Widen the radius in Spoonmark on your phone.`}
        />
      );
    case 'places':
      return (
        <ul>
          {nearby.rows.map(({ place, distance }, index) => (
            <li key={index}>
              <button className="watch-row" onClick={() => onOpen(place)}>
                <strong dir="auto">{place.name}</strong>
                <span className="watch-distance">{distance}</span>
                <WatchStars rating={place.rating} />
              </button>
            </li>
          ))}
        </ul>
      );
  }
}

interface PlaceFaceProps {
  place: WatchPlace;
  onDirections(): void;
}

export const PlaceFace = ({ place, onDirections }: PlaceFaceProps) => (
  <div className="watch-place">
    <h3 dir="auto">{place.name}</h3>
    <WatchStars rating={place.rating} />
    {place.dish && (
      <div>
        <small>Best dish</small>
        <div dir="auto">{place.dish}</div>
      </div>
    )}
    <button onClick={onDirections}>
      <Mark name="arrow" />
      Directions
    </button>
  </div>
);
