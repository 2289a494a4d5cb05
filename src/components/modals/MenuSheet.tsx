import { Column } from '../layout/Stack';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { Sheet } from './Sheet';

interface MenuSheetProps {
  title: string;
  items: (ListRowProps | false)[];
  onClose(): void;
}

/** A sheet of actions or choices. Picking one closes it. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Column>
        {items.map(
          (item, index) =>
            item && (
              <ListRow
                key={index}
                detail={null}
                {...item}
                onPress={() => {
                  onClose();
                  item.onPress?.();
                }}
              />
            ),
        )}
      </Column>
    </Sheet>
  );
}
