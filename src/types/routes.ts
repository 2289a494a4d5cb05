import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type TabRoutes = {
  Map: undefined;
  Journal: undefined;
  Tags: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** Edits an entry, resumes a draft, or starts a new entry, at a place if given. */
  EntryEditor:
    { entryId?: string; draftId?: string; placeId?: string } | undefined;
  EntryDetail: { entryId: string };
  PhotoViewer: { entryId: string; photoId: string };
  TripReview: undefined;
  PlacePicker: undefined;
  Place: { placeId: string };
  Insights: undefined;
  Tonight: undefined;
  Sync: undefined;
  Backup: undefined;
  Import: undefined;
  NeedsPin: undefined;
  RecentlyDeleted: undefined;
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
