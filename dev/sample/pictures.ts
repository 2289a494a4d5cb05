import bagel from '@iconify-icons/noto/bagel';
import baguette from '@iconify-icons/noto/baguette-bread';
import bento from '@iconify-icons/noto/bento-box';
import soup from '@iconify-icons/noto/bowl-with-spoon';
import burrito from '@iconify-icons/noto/burrito';
import cheese from '@iconify-icons/noto/cheese-wedge';
import eggs from '@iconify-icons/noto/cooking';
import crab from '@iconify-icons/noto/crab';
import croissant from '@iconify-icons/noto/croissant';
import curry from '@iconify-icons/noto/curry-rice';
import custard from '@iconify-icons/noto/custard';
import steak from '@iconify-icons/noto/cut-of-meat';
import dango from '@iconify-icons/noto/dango';
import dumpling from '@iconify-icons/noto/dumpling';
import falafel from '@iconify-icons/noto/falafel';
import fish from '@iconify-icons/noto/fish';
import flatbread from '@iconify-icons/noto/flatbread';
import fries from '@iconify-icons/noto/french-fries';
import prawn from '@iconify-icons/noto/fried-shrimp';
import salad from '@iconify-icons/noto/green-salad';
import burger from '@iconify-icons/noto/hamburger';
import coffee from '@iconify-icons/noto/hot-beverage';
import gelato from '@iconify-icons/noto/ice-cream';
import octopus from '@iconify-icons/noto/octopus';
import oyster from '@iconify-icons/noto/oyster';
import pancakes from '@iconify-icons/noto/pancakes';
import tart from '@iconify-icons/noto/pie';
import pizza from '@iconify-icons/noto/pizza';
import stew from '@iconify-icons/noto/pot-of-food';
import chicken from '@iconify-icons/noto/poultry-leg';
import onigiri from '@iconify-icons/noto/rice-ball';
import sandwich from '@iconify-icons/noto/sandwich';
import rice from '@iconify-icons/noto/shallow-pan-of-food';
import cake from '@iconify-icons/noto/shortcake';
import pasta from '@iconify-icons/noto/spaghetti';
import squid from '@iconify-icons/noto/squid';
import noodles from '@iconify-icons/noto/steaming-bowl';
import wrap from '@iconify-icons/noto/stuffed-flatbread';
import sushi from '@iconify-icons/noto/sushi';
import taco from '@iconify-icons/noto/taco';
import wine from '@iconify-icons/noto/wine-glass';
import { toByteArray } from 'base64-js';
import { PHOTO_QUALITY, THUMBNAIL_LONG_EDGE } from '@/constants/limits';
import { shrinkTo } from '@/rules/photos/photoFiles';
import type { Size } from '@/types/geo';

// Google's Noto emoji, under the Apache 2.0 licence.
// prettier-ignore
const ART = {
  bagel, baguette, bento, burger, burrito, cake, cheese, chicken, coffee, crab,
  croissant, curry, custard, dango, dumpling, eggs, falafel, fish, flatbread,
  fries, gelato, noodles, octopus, onigiri, oyster, pancakes, pasta, pizza,
  prawn, rice, salad, sandwich, soup, squid, steak, stew, sushi, taco, tart,
  wine, wrap,
};

export type PictureName = keyof typeof ART;

const CLOTHS = [
  '#2F6F73',
  '#E3B26B',
  '#35507A',
  '#C9705A',
  '#7E9B6A',
  '#6B4E71',
  '#D9A5A0',
];
export const PICTURE_SIZE = { width: 1000, height: 860 };
const CHECK = 70;

const penFor = (size: Size) =>
  Object.assign(document.createElement('canvas'), size).getContext('2d', {
    alpha: false,
    willReadFrequently: true,
  }) as CanvasRenderingContext2D;

const pen = penFor(PICTURE_SIZE);
const smallPen = penFor(shrinkTo(THUMBNAIL_LONG_EDGE, PICTURE_SIZE));

function layTable(variant: number) {
  const reach = PICTURE_SIZE.width + PICTURE_SIZE.height;
  pen.fillStyle = CLOTHS[variant % CLOTHS.length] as string;
  pen.fillRect(0, 0, reach, reach);
  pen.rotate(variant * 0.3);
  pen.fillStyle = '#FFFFFF17';
  for (let at = -reach; at < reach; at += 2 * CHECK) {
    pen.fillRect(at, -reach, CHECK, 2 * reach);
    pen.fillRect(-reach, at, 2 * reach, CHECK);
  }
  pen.resetTransform();
  for (const [color, x, y, radius] of [
    ['#0000002E', 510, 426, 302],
    ['#FBF8F3', 500, 410, 300],
    ['#F1ECE3', 500, 410, 242],
  ] as const) {
    pen.fillStyle = color;
    pen.beginPath();
    pen.arc(x, y, radius, 0, 2 * Math.PI);
    pen.fill();
  }
}

function jpegOf({ canvas }: CanvasRenderingContext2D) {
  const url = canvas.toDataURL('image/jpeg', PHOTO_QUALITY);
  return toByteArray(url.slice(url.indexOf(',') + 1));
}

/** Draws a dish on a plate on a checked tablecloth, as a JPEG and its thumbnail. */
export async function drawPicture(name: PictureName, variant: number) {
  const { body, width, height } = ART[name];
  const dish = new Image();
  dish.src = `data:image/svg+xml,${encodeURIComponent(
    `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400" viewBox="0 0 ${width} ${height}">${body}</svg>`,
  )}`;
  await dish.decode();
  layTable(variant);
  pen.drawImage(dish, 300, 205);
  const small = smallPen.canvas;
  smallPen.drawImage(pen.canvas, 0, 0, small.width, small.height);
  return { photo: jpegOf(pen), thumbnail: jpegOf(smallPen) };
}
