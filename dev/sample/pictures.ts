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
import { saveAsJpeg } from '../browser/images';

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
const WIDTH = 1000;
const HEIGHT = 860;

/** Draws a dish on a plate on a checked tablecloth, and gives its URI. */
export async function drawPicture(
  name: PictureName,
  variant: number,
): Promise<string> {
  const { body, width, height } = ART[name];
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
      <pattern id="check" width="140" height="140" patternUnits="userSpaceOnUse" patternTransform="rotate(${variant * 17})">
        <rect width="70" height="140" fill="#FFF" opacity=".09"/><rect width="140" height="70" fill="#FFF" opacity=".09"/>
      </pattern>
      <rect width="100%" height="100%" fill="${CLOTHS[variant % CLOTHS.length]}"/>
      <rect width="100%" height="100%" fill="url(#check)"/>
      <circle cx="510" cy="426" r="302" opacity=".18"/>
      <circle cx="500" cy="410" r="300" fill="#FBF8F3"/>
      <circle cx="500" cy="410" r="242" fill="#F1ECE3"/>
      <svg x="300" y="205" width="400" height="400" viewBox="0 0 ${width} ${height}">${body}</svg>
    </svg>`)}`;
  await image.decode();
  return saveAsJpeg(image, { width: WIDTH, height: HEIGHT }, 0.95);
}
