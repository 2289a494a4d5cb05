import type { ReactElement } from 'react';
import { Page } from '@/components/layout/Page';
import type { TopBarProps } from '@/components/navigation/TopBar';
import { selectionTopBar } from '@/components/selection/SelectionBar';
import type { PlaceListState } from '@/hooks/places/usePlaceList';
import type { Selection } from '@/hooks/selection/useSelection';
import type { PlaceChoices } from '@/types/places';
import { EmptyPlaces } from './EmptyPlaces';
import { PlaceControls } from './PlaceControls';
import { PlaceList } from './PlaceList';
import { SelectedPlaces } from './SelectedPlaces';

interface PlaceListPageProps {
  bar: TopBarProps;
  choices: PlaceChoices;
  list: PlaceListState;
  selection: Selection;
  header?: ReactElement;
  onChange(choices: PlaceChoices): void;
  onOpen(placeId: string): void;
}

/** A list of places with its controls, and what can be done with those selected. */
export function PlaceListPage({
  bar,
  choices,
  onChange,
  ...rest
}: PlaceListPageProps) {
  const { list, selection } = rest;
  const { chosen, select, end } = selection;

  // Nothing stays ticked out of sight, where Remove could reach it unnoticed.
  function change(next: PlaceChoices) {
    if (chosen) {
      select([]);
    }
    onChange(next);
  }

  return (
    <Page
      scroll={false}
      {...(chosen
        ? selectionTopBar(chosen.size, {
            onSelectAll: () => list.withAllIds(select),
            onEnd: end,
          })
        : bar)}>
      <PlaceControls choices={choices} onChange={change} />
      <PlaceList
        {...rest}
        empty={
          <EmptyPlaces
            choices={list.query.data?.listing ?? choices}
            onChange={change}
          />
        }
      />
      <SelectedPlaces shelf={choices.shelf} list={list} selection={selection} />
    </Page>
  );
}
