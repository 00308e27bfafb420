import type { PickedFile, Pickers } from './pickedFile.ts';

const ACCEPTED = {
  photo: 'image/*',
  pdf: 'application/pdf',
  spreadsheet: '.csv,.tsv,.txt,.xlsx,.xlsm,.xls,.ods',
};

function chooseFiles(
  options: Partial<Pick<HTMLInputElement, 'accept' | 'multiple' | 'capture'>>,
): Promise<File[]> {
  const input = Object.assign(
    document.createElement('input'),
    { type: 'file', hidden: true },
    options,
  );
  // Safari drops the events of an input that is not in the page.
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    input.click();
  });
}

/** An upright JPEG, without the place and time that the camera recorded. */
async function scaleDown(photo: Blob, maxSide: number): Promise<Blob> {
  const image = await createImageBitmap(photo);
  const scale = Math.min(1, maxSide / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  const pen = canvas.getContext('2d');
  if (!pen) return photo;
  // A JPEG would turn transparent paper black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
}

function pickedFile(name: string, part: Blob): PickedFile {
  return { name, part, size: part.size, uri: URL.createObjectURL(part) };
}

export const pickers: Pickers = {
  hasCamera: 'capture' in HTMLInputElement.prototype,

  async photo(source, maxSide) {
    const [file] = await chooseFiles({
      accept: ACCEPTED.photo,
      ...(source === 'camera' && { capture: 'environment' }),
    });
    if (!file) return [];
    // What the browser cannot read goes as it is, and the server says what is wrong with it.
    return [
      pickedFile(file.name, await scaleDown(file, maxSide).catch(() => file)),
    ];
  },

  async documents(kinds, options) {
    const files = await chooseFiles({
      accept: kinds.map(kind => ACCEPTED[kind]).join(),
      multiple: options?.several ?? false,
    });
    return files.map(file => pickedFile(file.name, file));
  },
};
