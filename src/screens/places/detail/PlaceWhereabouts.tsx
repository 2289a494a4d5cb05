import { Group } from '@/components/layout/Group';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { useLinks } from '@/hooks/useLinks';
import { siteOf, webAddress } from '@/rules/webLinks';
import type { Place } from '@/types/journal';
import { dotted } from '@/utils/text';
import { MiniMap } from '../MiniMap';

export function PlaceWhereabouts({
  place,
  withMap,
}: {
  place: Place;
  withMap: boolean;
}) {
  const { openWebPage, call } = useLinks();
  const { website, phone } = place;
  const address = dotted(place.address, place.district);
  return withMap || address || website || phone ? (
    <Group title="Find it" gap="sm">
      {withMap && <MiniMap place={place} />}
      {address ? (
        <AppText selectable kind="detail" ink="muted">
          {address}
        </AppText>
      ) : null}
      {website ? (
        <ListRow
          icon="globe"
          title={siteOf(website)}
          subtitle="Website"
          onPress={() => openWebPage(webAddress(website))}
        />
      ) : null}
      {phone ? (
        <ListRow
          icon="phone"
          title={phone}
          subtitle="Call"
          onPress={() => call(phone)}
        />
      ) : null}
    </Group>
  ) : null;
}
