import type { Content, Part, Photo } from './document.ts';

// About 290 dots to the inch.
const PIXELS_PER_POINT = 4;
const MOST_PIXELS = 64_000_000;

/** pdfkit takes no WebP, and a damaged PNG would throw where nothing can catch it. */
async function asJpeg({ photo, height }: Photo): Promise<Photo> {
  const { default: sharp } = await import('sharp');
  const jpeg = await sharp(photo, { limitInputPixels: MOST_PIXELS })
    .autoOrient()
    .resize({ height: height * PIXELS_PER_POINT, withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
  return { photo: jpeg, height };
}

/** Readies a part's photos for drawing. One that cannot be read gives way to these words. */
export async function preparePhotos(
  { tables }: Part,
  unreadable: Content,
): Promise<void> {
  const cells = tables.flatMap(({ bands }) =>
    bands.flatMap(({ lead, rows }) => rows.flat().concat(lead ?? [])),
  );
  for (const { content } of cells)
    for (const [index, item] of content.entries())
      if (typeof item === 'object' && 'photo' in item)
        content[index] = await asJpeg(item).catch(() => unreadable);
}
