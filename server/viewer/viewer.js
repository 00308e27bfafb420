/* global document, location, Image */

// Sharp enough to zoom into, within the canvas memory that a phone allows.
const PAGE_PIXELS = 4_000_000;
const DOCUMENT_PIXELS = 40_000_000;
const STATES = ['loading', 'failed', 'damaged', 'locked', 'pages'];

const element = id => document.getElementById(id);
const asset = path => new URL(`../${path}`, import.meta.url).href;

function show(state) {
  for (const id of STATES) element(id).hidden = id !== state;
}

function askPassword(tryPassword, wasWrong) {
  show('locked');
  element('wrong').hidden = !wasWrong;
  element('password').select();
  element('locked').onsubmit = event => {
    event.preventDefault();
    show('loading');
    tryPassword(element('password').value);
  };
}

async function drawPage(page, pixels) {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({
    scale: Math.sqrt(pixels / (width * height)),
  });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  await page.render({ canvas, viewport }).promise;
  // Screen readers read a canvas's fallback content.
  const { items } = await page.getTextContent();
  canvas.textContent = items.map(({ str }) => str).join(' ');
  return canvas;
}

async function showPdf(file) {
  const pdfjs = await import(asset('pdfjs/pdf.min.mjs'));
  pdfjs.GlobalWorkerOptions.workerSrc = asset('pdfjs/pdf.worker.min.mjs');
  const opening = pdfjs.getDocument({
    data: await file.arrayBuffer(),
    cMapUrl: asset('cmaps/'),
    standardFontDataUrl: asset('fonts/'),
    wasmUrl: asset('decoders/'),
    // The content security policy allows neither.
    isEvalSupported: false,
    useWasm: false,
  });
  opening.onPassword = (tryPassword, reason) =>
    askPassword(
      tryPassword,
      reason === pdfjs.PasswordResponses.INCORRECT_PASSWORD,
    );
  const pdf = await opening.promise;
  const pixels = Math.min(PAGE_PIXELS, DOCUMENT_PIXELS / pdf.numPages);
  for (let number = 1; number <= pdf.numPages; number++) {
    element('pages').append(await drawPage(await pdf.getPage(number), pixels));
    show('pages');
  }
}

async function showPhoto(file) {
  const photo = Object.assign(new Image(), {
    src: URL.createObjectURL(file),
    alt: document.title,
  });
  await photo.decode();
  element('pages').append(photo);
  show('pages');
}

async function openLink() {
  const response = await fetch(location.hash.slice(1), { mode: 'same-origin' });
  if (!response.ok) return show('failed');
  const file = await response.blob();
  await (file.type === 'application/pdf' ? showPdf(file) : showPhoto(file));
}

openLink().catch(({ name }) =>
  show(
    ['InvalidPDFException', 'EncodingError'].includes(name)
      ? 'damaged'
      : 'failed',
  ),
);
