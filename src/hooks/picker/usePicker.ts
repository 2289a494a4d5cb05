import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { ValidationError } from 'yup';
import { optionalName } from '@/rules/formFields';
import { isDroppedPin } from '@/rules/places/placeIdentity';
import { isAround } from '@/rules/venues/cityChoice';
import { pastedPosition } from '@/rules/venues/pastedPosition';
import { cameraAt } from '@/rules/map/viewport';
import type { Point } from '@/types/geo';
import type { MapCamera } from '@/types/map';
import type { City, PlaceRequest } from '@/types/venues';
import { usePickerCamera } from './usePickerCamera';
import { usePickerResults } from './usePickerResults';

const CITY_ZOOM = 14;
const TYPING_PAUSE = 400;

function nameProblem(name: string): string | null {
  try {
    optionalName.validateSync(name);
    return null;
  } catch (error) {
    return (error as ValidationError).message;
  }
}

/** The picker either lists places or, once there is a `pin`, places that. */
export function usePicker(request: PlaceRequest, start: MapCamera) {
  const { current, pinOnly } = request;
  const map = usePickerCamera(start);
  const [query, setQuery] = useState(request.query ?? '');
  const [pin, setPin] = useState<Point | null>(
    pinOnly ? (current ?? start) : null,
  );
  const [pinName, setPinName] = useState(
    current && isDroppedPin(current) ? current.name : '',
  );
  const results = usePickerResults({ near: map.near, query });
  // Text that the picker was opened with is a place's name, whatever else it spells.
  const isTyped = query !== request.query;
  const typedCity = isTyped ? results.cities[0] : undefined;
  const inCity = isTyped ? results.inCity : null;
  const away = inCity?.isAway ? inCity : null;
  const shownCity = typedCity ?? away?.city;
  // The texts that last moved the map and named the pin. Each does so once, so the user's own change stays.
  const used = useRef({ forMap: '', forName: request.query ?? '' });

  const glance = useEffectEvent((city: City) => {
    if (!pin && used.current.forMap !== query) {
      used.current.forMap = query;
      map.glanceAt(cameraAt(city, CITY_ZOOM));
    }
  });
  useEffect(() => {
    const timer =
      shownCity && setTimeout(() => glance(shownCity), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [shownCity]);

  function dropNamedPin(point: Point, name: string) {
    const isName = !typedCity && !results.position && !results.isEmptyLink;
    const typedName = isName ? name.trim() : '';
    if (!pin && (!pinName || (typedName && used.current.forName !== query))) {
      setPinName(typedName || (request.query ?? ''));
    }
    used.current = { forMap: query, forName: query };
    Keyboard.dismiss();
    map.stay();
    setPin(point);
  }

  const dropPin = (point: Point) =>
    dropNamedPin(
      point,
      inCity && isAround(point, inCity.city) ? inCity.name : query,
    );

  /** "Here" is the city in the text, even if the map has not got there yet. */
  async function dropPinHere() {
    const meant =
      isTyped && used.current.forMap !== query && (await results.awaitInCity());
    if (!meant) {
      dropPin(map.camera);
    } else if (meant.isAway) {
      map.moveTo(cameraAt(meant.city, CITY_ZOOM));
      dropNamedPin(meant.city, meant.name);
    } else {
      dropNamedPin(map.camera, meant.name);
    }
  }

  function goToPin(point: Point) {
    map.moveTo(cameraAt(point));
    dropPin(point);
  }

  function goToCity(city: City) {
    map.moveTo(cameraAt(city, CITY_ZOOM));
    setQuery('');
  }

  function type(text: string) {
    const pasted =
      Math.abs(text.length - query.length) > 1 && pastedPosition(text);
    used.current.forMap = '';
    setQuery(pasted ? '' : text);
    if (pasted) {
      goToPin(pasted);
    } else if (text) {
      // "Porto" may be only the start of "Porto de Abrigo".
      map.glanceBack();
    } else {
      map.stay();
    }
  }

  function submit() {
    if (results.position) {
      goToPin(results.position);
    } else if (typedCity && !results.suggestions.length) {
      goToCity(typedCity);
    }
  }

  return {
    map,
    query,
    results,
    type,
    submit,
    goToCity,
    pin,
    pinName,
    pinNameError: nameProblem(pinName),
    setPinName,
    /** A name to pin in another city. */
    away: pinOnly ? null : away,
    dropPin,
    dropPinHere,
    goToPin,
    liftPin: () => setPin(null),
  };
}

export type PickerState = ReturnType<typeof usePicker>;
