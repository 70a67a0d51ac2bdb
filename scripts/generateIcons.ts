import path from 'node:path';
import sharp from 'sharp';

import { QUICK_ACTIONS } from '../constants/quickActions';
import { colors } from '../constants/theme';

type ImageDefinition = {
  name: string;
  /** The width and height in pixels. */
  size: number;
  /** The margin on each side of the drawing, in pixels. */
  margin?: number;
  /** CSS applied to the source. */
  stylesheet?: string;
  /** Makes the image opaque. */
  backgroundColor?: string;
};

const SOURCE_PATH = path.join(__dirname, '../assets/logo.svg');
const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/generated');

/** The logo's hairlines would vanish at launcher size. */
const BOLD_STYLESHEET =
  '#lines { stroke-width: 4.5 } #dots { stroke-width: 3 } #center { stroke-width: 1.5 }';

/** Android tints these images and reads only their alpha channel. */
function createSilhouetteStylesheet(strokeWidth: number): string {
  return `
    #glows { display: none }
    #lines { stroke: white; stroke-width: ${strokeWidth} }
    #dots circle { fill: white; stroke: white; stroke-width: ${strokeWidth * 1.5} }`;
}

// The margins of adaptive icons keep the drawing inside the central 61% that no launcher masks.
const IMAGES: ImageDefinition[] = [
  { name: 'logo', size: 660 },
  { name: 'splash', size: 1024 },
  {
    name: 'icon',
    size: 1024,
    margin: 56,
    stylesheet: BOLD_STYLESHEET,
    backgroundColor: colors.background,
  },
  { name: 'icon_foreground', size: 1024, margin: 208, stylesheet: BOLD_STYLESHEET },
  { name: 'icon_monochrome', size: 1024, margin: 240, stylesheet: createSilhouetteStylesheet(7) },
  { name: 'notification', size: 96, stylesheet: createSilhouetteStylesheet(12) },
  ...QUICK_ACTIONS.map(({ androidIcon }) => ({
    name: androidIcon,
    size: 432,
    margin: 132,
    stylesheet: `#glows, #lines, #dots { display: none } #${androidIcon} { display: inline }`,
  })),
];

async function generateImage(definition: ImageDefinition): Promise<void> {
  const { name, size, margin = 0, stylesheet, backgroundColor } = definition;
  await sharp(SOURCE_PATH, { svg: { stylesheet } })
    .resize(size - 2 * margin)
    .extend({
      top: margin,
      right: margin,
      bottom: margin,
      left: margin,
      background: backgroundColor ?? colors.transparent,
    })
    .flatten(backgroundColor !== undefined && { background: backgroundColor })
    .png({ compressionLevel: 9 })
    .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
  console.log(`${name}.png: ${size} × ${size}`);
}

Promise.all(IMAGES.map(generateImage));
