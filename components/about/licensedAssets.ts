import licenseTexts from '../../assets/licenseTexts.json';

export type LicensedAsset = {
  name: string;
  copyright: string;
  license: { name: string; paragraphs: string[] };
};

const OPEN_FONT_LICENSE = { name: 'SIL Open Font License 1.1', paragraphs: licenseTexts.openFont };
const MIT_LICENSE = { name: 'MIT License', paragraphs: licenseTexts.mit };

export const LICENSED_ASSETS: LicensedAsset[] = [
  {
    name: 'Cormorant Garamond',
    copyright: 'Copyright 2015 the Cormorant Project Authors (github.com/CatharsisFonts/Cormorant)',
    license: OPEN_FONT_LICENSE,
  },
  {
    name: 'DM Sans',
    copyright:
      'Copyright 2014 The DM Sans Project Authors (https://github.com/googlefonts/dm-fonts)',
    license: OPEN_FONT_LICENSE,
  },
  {
    name: 'Ionicons',
    copyright: 'Copyright (c) 2015-present Ionic (http://ionic.io/)',
    license: MIT_LICENSE,
  },
];
