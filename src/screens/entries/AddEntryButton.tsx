import { IconButton } from '@/components/ui/IconButton';
import { useGo } from '@/hooks/useGo';

export function AddEntryButton() {
  const go = useGo();
  return (
    <IconButton
      icon="plus"
      look="primary"
      label="Add entry"
      onPress={() => go('EntryEditor')}
    />
  );
}
