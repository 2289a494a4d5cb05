import { StyleSheet, View } from 'react-native';
import { tagUseLabel } from '@/rules/tags';
import { CORNER, GAP } from '@/theme';
import type { TagUsage } from '@/types/journal';
import { useCardStyles } from '../layout/Card';
import { AppText } from '../ui/AppText';
import { ColorDot } from '../ui/ColorDot';
import { Glyph } from '../ui/Glyph';
import { IconButton } from '../ui/IconButton';
import { PhotoTile } from '../ui/PhotoTile';
import { Tappable } from '../ui/Tappable';

interface TagCardProps {
  tag: TagUsage;
  /** Null shows a tile in the tag's colour. */
  uri: string | null;
  onOpen(): void;
  onEdit(): void;
}

export function TagCard({ tag, uri, onOpen, onEdit }: TagCardProps) {
  return (
    <View style={[useCardStyles().card, styles.card]}>
      <Tappable onPress={onOpen} style={styles.main}>
        {uri ? (
          <PhotoTile uri={uri} style={styles.picture} />
        ) : (
          <View style={[styles.picture, { backgroundColor: `${tag.color}33` }]}>
            <Glyph name="tag" size={28} ink="muted" />
          </View>
        )}
        <View style={styles.foot}>
          <ColorDot color={tag.color} size={10} />
          <View style={styles.main}>
            <AppText kind="strong" numberOfLines={2}>
              {tag.name}
            </AppText>
            <AppText kind="small" ink="muted">
              {tagUseLabel(tag)}
            </AppText>
          </View>
        </View>
      </Tappable>
      <View style={styles.edit}>
        <IconButton
          icon="more-horizontal"
          look="quiet"
          label={`Edit ${tag.name}`}
          onPress={onEdit}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, margin: 6 },
  main: { flex: 1 },
  picture: {
    aspectRatio: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: CORNER.card - 1,
    borderTopRightRadius: CORNER.card - 1,
  },
  foot: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    paddingVertical: GAP.sm,
    paddingLeft: 10,
    paddingRight: 36,
  },
  edit: { position: 'absolute', right: 0, bottom: 5 },
});
