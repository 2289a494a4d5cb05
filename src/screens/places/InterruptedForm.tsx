import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';
import { interruptedFormAtom } from '@/store/atoms/places';
import type { PlaceChoice } from '@/types/journal';
import { WishSheet } from './WishSheet';

/** Opens a place's or tip's form again for what was left typed in it. */
export function InterruptedForm() {
  const { navigate } = useNavigation();
  const target = useAtomValue(interruptedFormAtom)?.target;
  const [wish, setWish] = useState<PlaceChoice | null>(null);
  useEffect(() => {
    if (target?.kind === 'wish') {
      setWish(target.place);
    } else if (target?.kind === 'tip') {
      navigate('TipEditor', { tipId: target.tipId ?? undefined });
    } else if (target) {
      navigate('Place', { placeId: target.placeId, sheet: target.kind });
    }
  }, [target, navigate]);
  return wish && <WishSheet place={wish} onClose={() => setWish(null)} />;
}
