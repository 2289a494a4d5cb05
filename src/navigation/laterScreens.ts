import { EntryEditorScreen } from '@/screens/editor/EntryEditorScreen';
import { JournalScreen } from '@/screens/entries/JournalScreen';
import { EntryDetailScreen } from '@/screens/entries/detail/EntryDetail';
import { PhotoViewerScreen } from '@/screens/entries/detail/PhotoViewerScreen';
import { FamilyScreen } from '@/screens/families/FamilyPage';
import { ImportScreen } from '@/screens/import/ImportScreen';
import { FigureEntriesScreen } from '@/screens/insights/FigureEntriesScreen';
import { InsightsScreen } from '@/screens/insights/InsightsScreen';
import { YearScreen } from '@/screens/insights/YearScreen';
import { ExportListScreen } from '@/screens/lists/ExportListScreen';
import { PlacePickerScreen } from '@/screens/picker/PlacePickerScreen';
import { CityScreen } from '@/screens/places/CityScreen';
import { PlacesScreen } from '@/screens/places/PlacesScreen';
import { PlaceScreen } from '@/screens/places/detail/PlaceDetail';
import { TonightScreen } from '@/screens/places/tonight/TonightScreen';
import { RecoveryScreen } from '@/screens/recovery/RecoveryScreen';
import { RollReviewScreen } from '@/screens/roll/RollReviewScreen';
import { CreditsScreen } from '@/screens/settings/CreditsScreen';
import { PrivacyNoticeScreen } from '@/screens/settings/PrivacyNoticeScreen';
import { RecentlyDeletedScreen } from '@/screens/settings/RecentlyDeletedScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { SyncScreen } from '@/screens/sync/SyncScreen';
import { PeopleScreen } from '@/screens/tags/PeopleScreen';
import { TagsScreen } from '@/screens/tags/TagsScreen';
import { TipEditorScreen } from '@/screens/tips/TipEditorScreen';
import { TipScreen } from '@/screens/tips/TipScreen';
import { TripScreen } from '@/screens/trips/TripScreen';

/** Each is behind a function, so that phones run a screen's code when it first opens. */
export const SCREENS = {
  City: () => CityScreen,
  Credits: () => CreditsScreen,
  EntryDetail: () => EntryDetailScreen,
  EntryEditor: () => EntryEditorScreen,
  ExportList: () => ExportListScreen,
  Family: () => FamilyScreen,
  FigureEntries: () => FigureEntriesScreen,
  Import: () => ImportScreen,
  Insights: () => InsightsScreen,
  Journal: () => JournalScreen,
  People: () => PeopleScreen,
  PhotoViewer: () => PhotoViewerScreen,
  Place: () => PlaceScreen,
  PlacePicker: () => PlacePickerScreen,
  Places: () => PlacesScreen,
  PrivacyNotice: () => PrivacyNoticeScreen,
  RecentlyDeleted: () => RecentlyDeletedScreen,
  Recovery: () => RecoveryScreen,
  RollReview: () => RollReviewScreen,
  Settings: () => SettingsScreen,
  Sync: () => SyncScreen,
  Tags: () => TagsScreen,
  Tip: () => TipScreen,
  TipEditor: () => TipEditorScreen,
  Tonight: () => TonightScreen,
  Trip: () => TripScreen,
  Year: () => YearScreen,
};
