import { matchReasons } from '@/rules/search/reasons';
import type { FoundEntry } from '@/types/search';
import { AppText } from '../ui/AppText';

const MAX_LINES = 3;

/** A line for each reason that a search found this entry, where its card would not show it. */
export function MatchReasons({ entry }: { entry: FoundEntry }) {
  return matchReasons(entry)
    .slice(0, MAX_LINES)
    .map(({ before, match, after }) => (
      <AppText key={match} kind="detail" ink="muted" numberOfLines={1}>
        {before}
        <AppText kind="label" ink="accent">
          {match}
        </AppText>
        {after}
      </AppText>
    ));
}
