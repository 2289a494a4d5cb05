import { lazy, Suspense, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useIsDrawn } from '../layout/Later';
import type { SheetFrameProps } from './SheetFrame';

const SheetFrame = lazy(() =>
  import('./SheetFrame').then(code => ({ default: code.SheetFrame })),
);

function FrameAhead(props: SheetFrameProps) {
  return (useIsDrawn() || props.content) && <SheetFrame {...props} />;
}

interface SheetSlotProps extends SheetFrameProps {
  /** Mounts an empty frame while the app is idle, since that is most of the work of opening a sheet. */
  ahead?: boolean;
}

/** Shows one sheet after another, each in a new frame. */
export function SheetSlot({ ahead, ...props }: SheetSlotProps) {
  const isFilled = !!props.content;
  // An empty frame waits just below the window as it was, so it cannot outlast a turn of the device.
  const { height } = useWindowDimensions();
  const [last, setLast] = useState({ frame: 0, isFilled, height });
  if (last.isFilled !== isFilled || last.height !== height) {
    setLast({ frame: last.frame + Number(!isFilled), isFilled, height });
  }
  return (
    (ahead || isFilled) && (
      <Suspense>
        <FrameAhead key={last.frame} {...props} />
      </Suspense>
    )
  );
}
