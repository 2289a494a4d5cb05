import {
  CommonActions,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import type { Core } from '@/services/core';
import { type Reading, whenRead } from '@/services/queries/sharedQueries';
import type { RootRoutes } from '@/types/routes';
import { editReading } from './editor/useEditorStart';
import { entryReading } from './entries/useEntry';
import { deletedReading } from './entries/useRecentlyDeleted';
import { rankingReading } from './families/useRanking';
import { insightsReading, yearReading } from './insights/useInsights';
import { historyReading } from './places/usePlaceHistory';
import { cityReadings } from './places/usePlaceList';
import { tonightReading } from './places/useTonight';
import { leavingScreens } from './screenPatience';
import { useCore } from './useCore';

type Route =
  | 'City'
  | 'EntryDetail'
  | 'EntryEditor'
  | 'Family'
  | 'Insights'
  | 'Place'
  | 'RecentlyDeleted'
  | 'Tonight'
  | 'Year';

const FIRST_READINGS: {
  [Name in Route]: (params: RootRoutes[Name], core: Core) => Reading<unknown>[];
} = {
  City: (choices, core) => cityReadings(core, choices),
  EntryDetail: ({ entryId }) => [entryReading(entryId)],
  EntryEditor: target => (target?.entryId ? [editReading(target.entryId)] : []),
  Family: ({ familyKey }) => [rankingReading(familyKey)],
  Insights: () => [insightsReading(null)],
  Place: ({ placeId }) => [historyReading(placeId)],
  RecentlyDeleted: () => [deletedReading()],
  Tonight: (params, core) => [tonightReading(core, params?.from)],
  Year: ({ year }) => [yearReading(year)],
};

const ACTIONS = {
  navigate: (name: string, params?: object) =>
    CommonActions.navigate(name, params),
  /** Back to that screen, if it is already open. */
  return: (name: string, params?: object) =>
    CommonActions.navigate(name, params, { pop: true }),
  popTo: StackActions.popTo,
  push: StackActions.push,
  replace: StackActions.replace,
};

/** Gives a function that opens a screen once its data is read, unless that is slow. */
export function useGo() {
  const core = useCore();
  const navigation = useNavigation();
  return async <Name extends Route>(
    name: Name,
    ...[params, how]: undefined extends RootRoutes[Name]
      ? [RootRoutes[Name]?, (keyof typeof ACTIONS)?]
      : [RootRoutes[Name], (keyof typeof ACTIONS)?]
  ) => {
    const readings = FIRST_READINGS[name](params as RootRoutes[Name], core);
    if (readings.length) {
      leavingScreens.add(navigation);
      await whenRead(core, readings);
      leavingScreens.delete(navigation);
    }
    // Another tap may have led elsewhere in the meantime.
    if (how === 'replace' || how === 'popTo' || navigation.isFocused()) {
      navigation.dispatch(ACTIONS[how ?? 'navigate'](name, params));
    }
  };
}
