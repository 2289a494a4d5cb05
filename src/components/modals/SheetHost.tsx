import {
  createContext,
  type ReactNode,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Inert } from '../layout/Inert';
import { type SheetContent, SheetFrame } from './SheetFrame';
import { useFocusReturn } from './useFocusReturn';

interface Layer {
  id: string;
  content: SheetContent;
  closing: boolean;
}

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
  onOpen,
}: {
  children: ReactNode;
  onOpen(): void;
}) {
  const [layers, setLayers] = useState<Layer[]>([]);

  const registry = useMemo<SheetRegistry>(
    () => ({
      show: (id, content) =>
        setLayers(current => {
          const shown = { id, content, closing: false };
          return current.some(layer => layer.id === id)
            ? current.map(layer => (layer.id === id ? shown : layer))
            : [...current, shown];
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
      {layers.map(layer => (
        <Inert key={layer.id} when={layer !== top}>
          <SheetFrame
            {...layer.content}
            closing={layer.closing}
            onGone={() => remove(layer.id)}
          />
        </Inert>
      ))}
    </SheetRegistryContext>
  );
}
