import { type ComponentPropsWithRef, createContext, useState } from 'react';
import { ScrollView } from 'react-native';

/** Lets something that pans, such as a map, keep the page around it still while it is touched. */
export const ScrollHoldContext = createContext<
  ((held: boolean) => void) | null
>(null);

export function PageScroll({
  children,
  ...props
}: ComponentPropsWithRef<typeof ScrollView>) {
  const [isHeld, setHeld] = useState(false);
  return (
    <ScrollView {...props} scrollEnabled={!isHeld}>
      <ScrollHoldContext value={setHeld}>{children}</ScrollHoldContext>
    </ScrollView>
  );
}
