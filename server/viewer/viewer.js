/* global document, location, Image, IntersectionObserver */

// Sharp enough to zoom into, within the canvas memory that a phone allows.
const PAGE_PIXELS = 4_000_000;
const STATES = ['loading', 'failed', 'damaged', 'locked', 'pages'];

const element = id => document.getElementById(id);
const asset = path => new URL(`../${path}`, import.meta.url).href;

function show(state) {
  for (const id of STATES) element(id).hidden = id !== state;
}

function showFailure({ name }) {
  const isDamaged = ['InvalidPDFException', 'EncodingError'].includes(name);
  show(isDamaged ? 'damaged' : 'failed');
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

async function imageOf(picture, alt) {
  const image = Object.assign(new Image(), {
    src: URL.createObjectURL(picture),
    alt,
  });
  await image.decode();
  return image;
}

// A page is shown as an image, because a browser drops thin strokes when it shrinks a canvas.
async function drawPage(page) {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({
    scale: Math.sqrt(PAGE_PIXELS / (width * height)),
  });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  await page.render({ canvas, viewport }).promise;
  const picture = await new Promise(resolve => canvas.toBlob(resolve));
  // Safari frees a canvas's memory only when it has no size.
  canvas.width = 0;
  const { items } = await page.getTextContent();
  page.cleanup();
  return imageOf(picture, items.map(({ str }) => str).join(' '));
}

const pageAt = new Map();
const nearPlaces = new Set();
let drawing = Promise.resolve();

/** A page holds its image only while it is near the screen: a home's charts would fill a phone's memory. */
async function update(place) {
  const [isNear, image] = [nearPlaces.has(place), place.firstChild];
  if (isNear && !image) place.append(await drawPage(pageAt.get(place)));
  if (!isNear && image) {
    URL.revokeObjectURL(image.src);
    image.remove();
  }
}

const scrolling = new IntersectionObserver(
  changes => {
    for (const { target, isIntersecting } of changes) {
      if (isIntersecting) nearPlaces.add(target);
      else nearPlaces.delete(target);
      drawing = drawing.then(() => update(target)).catch(showFailure);
    }
  },
  { root: document, rootMargin: '150% 0px' },
);

function addPage(page) {
  const { width, height } = page.getViewport({ scale: 1 });
  const place = document.createElement('div');
  place.className = width > height ? 'page wide' : 'page';
  place.style.aspectRatio = `${width} / ${height}`;
  element('pages').append(place);
  pageAt.set(place, page);
  scrolling.observe(place);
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
  for (let number = 1; number <= pdf.numPages; number++)
    addPage(await pdf.getPage(number));
}

async function openLink() {
  const response = await fetch(location.hash.slice(1), { mode: 'same-origin' });
  if (!response.ok) return show('failed');
  const file = await response.blob();
  if (file.type === 'application/pdf') await showPdf(file);
  else element('pages').append(await imageOf(file, document.title));
  show('pages');
}

openLink().catch(showFailure);
