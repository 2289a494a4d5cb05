import { StyleSheet, View } from 'react-native';
import { tagUses } from '@/rules/tags';
import { CORNER, GAP } from '@/theme';
import type { TagUsage } from '@/types/journal';
import { dotted } from '@/utils/text';
import { useCardStyles } from '../layout/Card';
import { Row } from '../layout/Stack';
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
          <Row gap="sm">
            <ColorDot color={tag.color} size={10} />
            <AppText kind="strong" numberOfLines={2} style={styles.main}>
              {tag.name}
            </AppText>
          </Row>
          <AppText kind="small" ink="muted" style={styles.uses}>
            {dotted(...tagUses(tag))}
          </AppText>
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
    justifyContent: 'space-between',
    gap: 2,
    padding: 10,
    paddingBottom: 14,
  },
  uses: { marginRight: GAP.lg },
  edit: { position: 'absolute', right: 0, bottom: 0 },
});
