import { useState } from 'react';
import { MapNotice } from '@/components/feedback/MapNotice';
import { ActionButton } from '@/components/forms/ActionButton';
import { Card } from '@/components/layout/Card';
import { ButtonRow } from '@/components/layout/Stack';
import { Sheet } from '@/components/modals/Sheet';
import { AppText } from '@/components/ui/AppText';
import { useTipActions, useTipOffer } from '@/hooks/tips/useTips';
import { useDistanceLabel } from '@/hooks/usePosition';
import type { TipOffer } from '@/types/tips';
import { dotted } from '@/utils/text';

const question = ({ tip }: TipOffer) => `Is this your tip “${tip.name}”?`;

function Answers({ offer, onAnswer }: { offer: TipOffer; onAnswer?(): void }) {
  const { pinAt, decline } = useTipActions();
  const distanceTo = useDistanceLabel();
  const { tip, venue } = offer;
  return (
    <>
      <AppText kind="detail" ink="muted" numberOfLines={2}>
        {dotted(venue.name, distanceTo(venue), venue.address)}
      </AppText>
      <ButtonRow>
        <ActionButton
          kind="quiet"
          text="Not this one"
          grow={1}
          onPress={() => decline(offer).then(onAnswer)}
        />
        <ActionButton
          text="Yes, pin it"
          grow={1}
          onPress={() => pinAt(tip, venue).then(onAnswer)}
        />
      </ButtonRow>
    </>
  );
}

/** Asks whether a venue nearby is the one that a tip meant. */
export function TipOfferCard() {
  const offer = useTipOffer();
  return (
    offer && (
      <Card>
        <AppText kind="strong" numberOfLines={2}>
          {question(offer)}
        </AppText>
        <Answers offer={offer} />
      </Card>
    )
  );
}

/** The same on the map, in one line so that it hides no pin. */
export function TipOfferNotice() {
  const offer = useTipOffer();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    offer && (
      <>
        <MapNotice
          text={`Maybe nearby: your tip “${offer.tip.name}”`}
          action={{ text: 'Check', onPress: () => setOpen(true) }}
        />
        {open && (
          <Sheet title={question(offer)} onClose={close}>
            <Answers offer={offer} onAnswer={close} />
          </Sheet>
        )}
      </>
    )
  );
}
