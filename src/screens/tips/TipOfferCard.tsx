import type { StyleProp, ViewStyle } from 'react-native';
import { ActionButton } from '@/components/forms/ActionButton';
import { Card } from '@/components/layout/Card';
import { ButtonRow } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { useTipActions, useTipOffer } from '@/hooks/tips/useTips';
import { useDistanceLabel } from '@/hooks/usePosition';
import { dotted } from '@/utils/text';

/** Asks whether a venue nearby is the one that a tip meant. */
export function TipOfferCard({ style }: { style?: StyleProp<ViewStyle> }) {
  const offer = useTipOffer();
  const { pinAt, decline } = useTipActions();
  const distanceTo = useDistanceLabel();
  if (!offer) {
    return null;
  }
  const { tip, venue } = offer;
  return (
    <Card style={style}>
      <AppText
        kind="strong"
        numberOfLines={2}>{`Is this your tip “${tip.name}”?`}</AppText>
      <AppText kind="detail" ink="muted" numberOfLines={2}>
        {dotted(venue.name, distanceTo(venue), venue.address)}
      </AppText>
      <ButtonRow>
        <ActionButton
          kind="quiet"
          text="Not this one"
          grow={1}
          onPress={() => decline(offer)}
        />
        <ActionButton
          text="Yes, pin it"
          grow={1}
          onPress={() => pinAt(tip, venue)}
        />
      </ButtonRow>
    </Card>
  );
}
