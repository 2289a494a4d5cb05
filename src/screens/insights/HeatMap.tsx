import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Group } from '@/components/layout/Group';
import { Row } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { ColorDot } from '@/components/ui/ColorDot';
import { useHostViews } from '@/hooks/useCore';
import { useRatedAreas } from '@/hooks/useInsights';
import { cornersOf } from '@/rules/geo';
import { cameraFitting } from '@/rules/map/viewport';
import { CORNER, GAP, READING_WIDTH, usePalette } from '@/theme';
import { PIN_COLORS } from '@/theme/pinArt';
import type { Bounds } from '@/types/geo';
import { counted } from '@/utils/text';

const MAX_OPENING_ZOOM = 14;
const FITTED_SIZE = { width: 320, height: 400 };
const LARGEST_SIZE = { width: READING_WIDTH, height: 260 };
const OPACITY = 'B8';

const LOWEST_BAND = { from: 0, text: 'Under 2.5', color: PIN_COLORS.red.fill };
const BANDS = [
  { from: 4.5, text: '4.5+', color: PIN_COLORS.gold.fill },
  { from: 3.5, text: '3.5+', color: PIN_COLORS.green.fill },
  { from: 2.5, text: '2.5+', color: PIN_COLORS.grey.fill },
  LOWEST_BAND,
];
const bandOf = (mean: number) =>
  BANDS.find(band => mean >= band.from) ?? LOWEST_BAND;

export function HeatMap({
  area: home,
  city,
}: {
  area: Bounds;
  city?: string | null;
}) {
  const { MapSurface } = useHostViews();
  const [camera, setCamera] = useState(() =>
    cameraFitting(cornersOf(home), FITTED_SIZE, MAX_OPENING_ZOOM),
  );
  const rated = useRatedAreas({ camera, size: LARGEST_SIZE });
  const areas = useMemo(
    () =>
      rated?.map(area => ({
        ...area,
        color: bandOf(area.mean).color + OPACITY,
      })),
    [rated],
  );
  const spoken = BANDS.map(band => {
    const count = rated?.filter(area => bandOf(area.mean) === band).length ?? 0;
    return `${band.text} stars: ${counted(count, 'area')}`;
  });

  return (
    <Group title="Rating by area" gap="sm">
      <AppText kind="detail" ink="muted">
        Starting around {city ?? 'your most visited place'}. Move the map to see
        more.
      </AppText>
      <View style={styles.frame}>
        <MapSurface
          interactive
          label={`Map of your average rating by area. ${spoken.join('. ')}`}
          dark={usePalette().dark}
          initialCamera={camera}
          markers={[]}
          areas={areas}
          onCameraChange={setCamera}
        />
      </View>
      <Row style={styles.legend}>
        <AppText kind="small" ink="muted">
          Average stars
        </AppText>
        {BANDS.map(({ text, color }) => (
          <Row key={text} gap="xs">
            <ColorDot color={color} size={10} />
            <AppText kind="small">{text}</AppText>
          </Row>
        ))}
      </Row>
    </Group>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: LARGEST_SIZE.height,
    borderRadius: CORNER.tile,
    overflow: 'hidden',
  },
  legend: { flexWrap: 'wrap', columnGap: 12, rowGap: GAP.xs },
});
