import {
  createContext,
  type ReactNode,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Inert } from '../layout/Inert';
import type { SheetContent } from './SheetPage';
import { SheetSlot } from './SheetSlot';
import { useFocusReturn } from './useFocusReturn';

interface Layer {
  id: string;
  /** Its key among the layers. The first sheet takes that of the empty frame. */
  slot: string;
  content: SheetContent | null;
  closing: boolean;
}

const EMPTY: Layer = { id: '', slot: 'first', content: null, closing: false };

interface SheetRegistry {
  show(id: string, content: SheetContent): void;
  hide(id: string): void;
}

export const SheetRegistryContext = createContext<SheetRegistry | null>(null);

/**
 * Draws every sheet over the whole app and lets only the top one take focus. They are
 * not native modals, because iOS cannot show a second one, or a picker, as one closes.
 */
export function SheetHost({
  children,
  ahead,
  onOpen,
}: {
  children: ReactNode;
  /** Whether to keep a frame ready. */
  ahead: boolean;
  onOpen(): void;
}) {
  const [layers, setLayers] = useState<Layer[]>([]);

  const registry = useMemo<SheetRegistry>(
    () => ({
      show: (id, content) =>
        setLayers(current => {
          const shown = { id, content, closing: false };
          const slot = current.length ? id : EMPTY.slot;
          return current.some(layer => layer.id === id)
            ? current.map(layer =>
                layer.id === id ? { ...layer, ...shown } : layer,
              )
            : [...current, { ...shown, slot }];
        }),
      hide: id =>
        setLayers(current =>
          current.map(layer =>
            layer.id === id ? { ...layer, closing: true } : layer,
          ),
        ),
    }),
    [],
  );

  const open = layers.filter(layer => !layer.closing);
  const top = open.at(-1);
  useFocusReturn(open.length);
  const wereOpen = useRef(0);
  useEffect(() => {
    if (open.length > wereOpen.current) {
      onOpen();
    }
    wereOpen.current = open.length;
  });
  const remove = (id: string) =>
    setLayers(current =>
      current.filter(layer => layer.id !== id || !layer.closing),
    );

  return (
    <SheetRegistryContext value={registry}>
      <Inert when={!!top}>{children}</Inert>
      {(layers.length ? layers : [EMPTY]).map(layer => (
        <Inert key={layer.slot} when={layer !== top}>
          <SheetSlot
            ahead={ahead}
            content={layer.content}
            closing={layer.closing}
            onGone={() => remove(layer.id)}
          />
        </Inert>
      ))}
    </SheetRegistryContext>
  );
}
