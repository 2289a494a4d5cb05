import L from 'leaflet';
import { loadCoasts } from './land';

const TILE = 256;
const GRID_STEP = 64;

// The coasts are too coarse for a city, where they would put real places in the sea.
const FADE_FROM_ZOOM = 7;
const FADE_TO_ZOOM = 10;

const COLORS = {
  light: { sea: '#D5E6F0', land: '#F4F2EE', grid: '#E7E4DD' },
  dark: { sea: '#0E161D', land: '#1F2022', grid: '#292A2D' },
};

async function drawTile(
  pen: CanvasRenderingContext2D,
  { x, y, z }: L.Coords,
  dark: boolean,
) {
  const colors = COLORS[dark ? 'dark' : 'light'];
  const tiles = 2 ** z;
  const fade = Math.max(
    0,
    (z - FADE_FROM_ZOOM) / (FADE_TO_ZOOM - FADE_FROM_ZOOM),
  );

  if (fade < 1) {
    const coasts = await loadCoasts();
    pen.fillStyle = colors.sea;
    pen.fillRect(0, 0, TILE, TILE);
    for (const column of [x - tiles, x, x + tiles]) {
      for (const { points, left, right, top, bottom } of coasts) {
        const across = right * tiles > column && left * tiles < column + 1;
        if (across && bottom * tiles > y && top * tiles < y + 1) {
          points.forEach((point, index) =>
            pen[index ? 'lineTo' : 'moveTo'](
              (point.x * tiles - column) * TILE,
              (point.y * tiles - y) * TILE,
            ),
          );
        }
      }
    }
    pen.fillStyle = colors.land;
    pen.fill('evenodd');
  }

  pen.globalAlpha = Math.min(1, fade);
  pen.fillStyle = colors.land;
  pen.fillRect(0, 0, TILE, TILE);
  pen.fillStyle = colors.grid;
  for (let line = 0; line < TILE; line += GRID_STEP) {
    pen.fillRect(line, 0, 1, TILE);
    pen.fillRect(0, line, TILE, 1);
  }
}

/** Land outlines that fade to a quiet grid at city zoom. Nothing comes from a tile server. */
export class GroundLayer extends L.GridLayer {
  constructor(private dark: boolean) {
    super();
  }

  override createTile(coords: L.Coords) {
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = TILE * devicePixelRatio;
    const pen = canvas.getContext('2d') as CanvasRenderingContext2D;
    pen.scale(devicePixelRatio, devicePixelRatio);
    void drawTile(pen, coords, this.dark);
    return canvas;
  }
}
