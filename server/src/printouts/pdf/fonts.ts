import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { memoize } from 'es-toolkit';
import { create, type Font } from 'fontkit';

/** In the order in which they are tried. Each is read only when a text needs it. */
const FAMILIES = {
  Inter: 'inter',
  NotoSansTamil: 'noto-sans-tamil',
  NotoSansArabic: 'noto-sans-arabic',
  NotoSansSC: 'noto-sans-sc',
};
export type Family = keyof typeof FAMILIES;

const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;

const { resolve } = createRequire(import.meta.url);
const readFont = memoize((path: string) =>
  readFileSync(resolve(`@expo-google-fonts/${path}.ttf`)),
);

export function fontFile(family: Family, isBold?: boolean): Buffer {
  const weight = isBold ? '700Bold' : '400Regular';
  return readFont(`${FAMILIES[family]}/${weight}/${family}_${weight}`);
}

const openFont = memoize((family: Family) => create(fontFile(family)) as Font);

/** The first family that can draw a whole character, with its marks. */
export function familyFor(character: string): Family | undefined {
  const points = [...character.replace(INVISIBLE, '')];
  return (Object.keys(FAMILIES) as Family[]).find(family =>
    points.every(point =>
      openFont(family).hasGlyphForCodePoint(point.codePointAt(0) ?? 0),
    ),
  );
}
