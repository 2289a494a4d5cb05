import { View } from 'react-native';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { Sheet } from './Sheet';

export interface MenuItem extends ListRowProps {
  /** Whether the sheet stays open once this is picked. */
  stays?: boolean;
}

interface MenuRowsProps {
  items: (MenuItem | false)[];
  onClose(): void;
}

export function MenuRows({ items, onClose }: MenuRowsProps) {
  return (
    <View>
      {items.map(
        (item, index) =>
          item && (
            <ListRow
              key={index}
              detail={null}
              {...item}
              onPress={() => {
                if (!item.stays) {
                  onClose();
                }
                item.onPress?.();
              }}
            />
          ),
      )}
    </View>
  );
}

/** A sheet of actions or choices. Picking one closes it. */
export function MenuSheet({
  title,
  ...menu
}: MenuRowsProps & { title: string }) {
  return (
    <Sheet title={title} onClose={menu.onClose}>
      <MenuRows {...menu} />
    </Sheet>
  );
}
