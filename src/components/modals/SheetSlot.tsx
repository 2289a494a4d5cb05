import { lazy, Suspense, useState } from 'react';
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
  const [last, setLast] = useState({ frame: 0, isFilled });
  if (last.isFilled !== isFilled) {
    setLast({ frame: last.frame + Number(!isFilled), isFilled });
  }
  return (
    (ahead || isFilled) && (
      <Suspense>
        <FrameAhead key={last.frame} {...props} />
      </Suspense>
    )
  );
}
