/** Renders the phone and watch images from assets/icon.svg and src/theme/pinArt.ts. */
import { readFileSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';
import { ALL_PIN_LOOKS, pinFrame, pinName, pinSvg } from '@/theme/pinArt';

const IOS = 'ios/Spoonmark/Images.xcassets';
const WATCH = 'ios/SpoonmarkWatch/Assets.xcassets';
const LAUNCHER = 'android/branding/res/mipmap-xxxhdpi';
const ANDROID_SPLASH = 'android/app/src/main/res/drawable-xxxhdpi';
const PINS = 'assets/pins';
const SPLASH_POINTS = 120;

const icon = readFileSync('assets/icon.svg', 'utf8');
const roundIcon = icon.replace('id="ground"', 'rx="512"');

/** A launcher adds the ground itself, and shows only the middle two thirds of this. */
const launcherLayer = icon
  .replace('id="ground"', 'display="none"')
  .replace('0 0 1024 1024', '-300 -300 1624 1624');

async function render(svg: string, width: number, file: string) {
  const image = sharp(Buffer.from(svg)).resize(width);
  await mkdir(dirname(file), { recursive: true });
  // The App Store refuses an icon with an alpha channel.
  await (svg === icon ? image.removeAlpha() : image)
    .png({ compressionLevel: 9 })
    .toFile(file);
}

async function renderIcons() {
  await render(icon, 1024, `${IOS}/AppIcon.appiconset/icon.png`);
  await render(icon, 1024, `${WATCH}/AppIcon.appiconset/icon.png`);
  await render(roundIcon, 192, `${LAUNCHER}/ic_launcher.png`);
  await render(launcherLayer, 432, `${LAUNCHER}/ic_launcher_foreground.png`);
  await render(
    roundIcon,
    SPLASH_POINTS * 4,
    `${ANDROID_SPLASH}/splash_mark.png`,
  );
  for (const scale of [2, 3]) {
    const file = `${IOS}/SplashMark.imageset/mark@${scale}x.png`;
    await render(roundIcon, SPLASH_POINTS * scale, file);
  }
}

async function renderPins() {
  await rm(PINS, { recursive: true, force: true });
  let entries = '';
  for (const look of ALL_PIN_LOOKS) {
    for (const selected of [false, true]) {
      const name = pinName(look, selected);
      for (const scale of [1, 2, 3]) {
        const suffix = scale > 1 ? `@${scale}x` : '';
        const width = pinFrame(look, selected).width * scale;
        await render(
          pinSvg(look, selected),
          width,
          `${PINS}/${name}${suffix}.png`,
        );
      }
      entries += `  ${name}: require('./${name}.png'),\n`;
    }
  }
  await writeFile(
    `${PINS}/index.ts`,
    `// Written by \`npm run art\`.\nexport const PIN_IMAGES: Record<string, number> = {\n${entries}};\n`,
  );
}

void renderIcons().then(renderPins);
