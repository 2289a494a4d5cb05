import type { NameOffer } from '@/rules/editor/nameOffers';
import { Chip } from '../ui/Chip';

interface NameChipsProps {
  names: NameOffer[];
  onToggle(name: string): void;
}

/** Tags or people to put on and take off. */
export function NameChips({ names, onToggle }: NameChipsProps) {
  return names.map(({ name, color, chosen, likely }) => (
    <Chip
      key={name}
      text={name}
      selected={chosen}
      look={likely ? 'tinted' : 'plain'}
      dot={chosen || likely ? undefined : color}
      icon={likely && !chosen ? 'plus' : undefined}
      endIcon={chosen ? 'x' : undefined}
      onPress={() => onToggle(name)}
    />
  ));
}
