import { useFocusEffect } from '@react-navigation/native';
import { useSetAtom } from 'jotai';
import { useCallback } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useFindUser } from '@/hooks/usePosition';
import { useUpdatePreferences } from '@/hooks/usePreferences';
import { toastRaisedAtom } from '@/store/atoms/feedback';
import type { Point } from '@/types/geo';

export function MyLocationButton({ onFound }: { onFound(point: Point): void }) {
  const findUser = useFindUser();
  const update = useUpdatePreferences();
  const raiseToast = useSetAtom(toastRaisedAtom);
  useFocusEffect(
    useCallback(() => {
      raiseToast(true);
      return () => raiseToast(false);
    }, [raiseToast]),
  );

  async function find() {
    const fix = await findUser();
    if (fix) {
      onFound(fix);
    } else {
      await update({ showLocationNotice: true });
    }
  }

  return (
    <IconButton
      icon="navigation"
      look="floating"
      label="My location"
      onPress={find}
    />
  );
}
