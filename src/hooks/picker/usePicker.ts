import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import type { ValidationError } from 'yup';
import { optionalName } from '@/rules/forms/formFields';
import { isDroppedPin } from '@/rules/placeIdentity';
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
  const typedCity = query === request.query ? undefined : results.cities[0];

  const glance = useEffectEvent(
    (city: City) => pin ?? map.glanceAt(cameraAt(city, CITY_ZOOM)),
  );
  useEffect(() => {
    const timer =
      typedCity && setTimeout(() => glance(typedCity), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [typedCity]);

  function dropPin(point: Point) {
    const isName = !typedCity && !results.position && !results.isEmptyLink;
    if (!pin && !pinName) {
      setPinName((isName && query.trim()) || (request.query ?? ''));
    }
    Keyboard.dismiss();
    map.stay();
    setPin(point);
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
    dropPin,
    goToPin,
    liftPin: () => setPin(null),
  };
}

export type PickerState = ReturnType<typeof usePicker>;
