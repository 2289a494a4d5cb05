import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, GAP, useHasLargeText } from '@/theme';
import { selectable, SelectMark } from '../selection/SelectMark';
import { AppText } from './AppText';
import { PhotoTile } from './PhotoTile';
import { Tappable } from './Tappable';

export interface PhotoRowProps {
  /** Null shows our mark on a tinted tile. */
  uri: string | null;
  /** Stands where the photo would. */
  picture?: ReactNode;
  title: string;
  subtitle?: string | null;
  /** Its position in a ranking, from 1. With large text it stands for the photo. */
  rank?: number;
  /** Something to read at the end of the row, such as stars. */
  detail?: ReactNode;
  /** True or false makes it a checkbox. */
  checked?: boolean;
  onPress(): void;
  onLongPress?(): void;
}

export const ROW_PHOTO = { width: 56, height: 56, borderRadius: CORNER.tile };

/** A row led by a thumbnail. */
export function PhotoRow({
  uri,
  picture,
  title,
  subtitle,
  rank,
  detail,
  checked,
  onPress,
  onLongPress,
}: PhotoRowProps) {
  const large = useHasLargeText();
  return (
    <Tappable
      {...selectable(checked)}
      onPress={onPress}
      onLongPress={onLongPress}
      style={styles.row}>
      {rank !== undefined && (
        <AppText
          kind="heading"
          ink={rank === 1 ? 'accent' : 'muted'}
          centred
          style={styles.rank}>
          {rank}
        </AppText>
      )}
      {!(large && rank) &&
        (picture ?? <PhotoTile uri={uri} markSize={24} style={ROW_PHOTO} />)}
      <View style={styles.words}>
        <AppText kind="strong" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText kind="small" ink="muted" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
        {large && detail}
      </View>
      {!large && detail}
      {checked !== undefined && <SelectMark ticked={checked} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 6,
  },
  rank: { minWidth: GAP.lg },
  words: { flex: 1, gap: 2 },
});
