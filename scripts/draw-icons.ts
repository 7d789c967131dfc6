// Draws the launcher icons and launch images from the logo in assets/.
import {chromium} from '@playwright/test';
import {logoSvg} from '../assets/logo';
import {palettes} from '../stylesheets/colors';
import {chromiumOptions} from './support/chromium';

const {brand, onBrand} = palettes.light;
const IOS = 'ios/TimberLogInventory/Images.xcassets';
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const ROUNDED = `background: ${brand}; border-radius: 22%`;

/** `logo` is the share of the width that the logo takes. */
const IMAGES = [
  {path: 'web/icon.png', size: 96, logo: 0.76, ground: ROUNDED},
  {
    path: `${IOS}/AppIcon.appiconset/icon.png`,
    size: 1024,
    logo: 0.68,
    ground: `background: ${brand}`,
  },
  {path: `${IOS}/LaunchLogo.imageset/logo.png`, size: 360, logo: 1, ground: ''},
  ...Object.entries(DENSITIES).flatMap(([density, scale]) => {
    const folder = `android/app/src/main/res/mipmap-${density}`;
    return [
      {path: `${folder}/ic_launcher.png`, size: 48 * scale, logo: 0.72, ground: ROUNDED},
      // A launcher may mask all but the middle 66 of its 108 dp.
      {path: `${folder}/ic_launcher_foreground.png`, size: 108 * scale, logo: 0.46, ground: ''},
    ];
  }),
];

const main = async () => {
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage();
  for (const {path, size, logo, ground} of IMAGES) {
    await page.setViewportSize({width: size, height: size});
    await page.setContent(
      `<div style="position: fixed; inset: 0; display: grid; place-items: center; ${ground}">
        <div style="display: grid; width: ${logo * 100}%">${logoSvg(onBrand)}</div>
      </div>`,
    );
    // The App Store refuses an icon with an alpha channel.
    await page.screenshot({path, omitBackground: !path.includes('AppIcon')});
  }
  await browser.close();
};

void main();
