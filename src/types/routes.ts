import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { EntryScope } from './insights';
import type { PlaceChoice } from './journal';
import type { ListToExport } from './lists';
import type { PlaceChoices, TonightOrigin } from './places';
import type { TripDays } from './trips';

export type TabRoutes = {
  Map: undefined;
  Journal: undefined;
  Places: undefined;
  Tags: undefined;
  Settings: undefined;
};

/** An entry or its draft to carry on with; or else a new entry's place, or the entry that it goes beside. */
export type EditorTarget = {
  entryId?: string;
  placeId?: string;
  place?: PlaceChoice;
  besideId?: string;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  EntryEditor: EditorTarget | undefined;
  EntryDetail: { entryId: string };
  PhotoViewer: { entryId: string; photoId: string };
  RollReview: undefined;
  PlacePicker: undefined;
  Place: { placeId: string; sheet?: 'edit' | 'note' };
  Family: { familyKey: string };
  Insights: undefined;
  FigureEntries: { title: string; scope: EntryScope };
  Year: { year: string };
  Trip: TripDays;
  Tonight: { from?: TonightOrigin } | undefined;
  City: PlaceChoices;
  Tip: { tipId: string };
  TipEditor: { tipId?: string } | undefined;
  ExportList: ListToExport;
  Sync: undefined;
  Import: { paste?: boolean } | undefined;
  People: undefined;
  RecentlyDeleted: undefined;
  Recovery: undefined;
  PrivacyNotice: undefined;
  Credits: undefined;
};

export type ScreenProps<Name extends keyof RootRoutes> = StackScreenProps<
  RootRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
