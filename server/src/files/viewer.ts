import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import {
  message,
  translate,
  type Language,
  type MessageKey,
} from '@santun/domain/text';
import { escape } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';

const OUR_FILES = fileURLToPath(new URL('../../viewer', import.meta.url));
const PDFJS = dirname(
  createRequire(import.meta.url).resolve('pdfjs-dist/package.json'),
);

const FOLDERS = {
  page: OUR_FILES,
  // The legacy build runs in the WebViews of older phones.
  pdfjs: `${PDFJS}/legacy/build`,
  cmaps: `${PDFJS}/cmaps`,
  fonts: `${PDFJS}/standard_fonts`,
  decoders: `${PDFJS}/wasm`,
};

export function serveViewerAssets(fastify: FastifyInstance): void {
  for (const [name, folder] of Object.entries(FOLDERS)) {
    fastify.get<{ Params: { file: string } }>(
      `/files/viewer/${name}/:file(^[\\w.-]+$)`,
      ({ params }, reply) => reply.sendFile(params.file, folder),
    );
  }
}

/** Android's WebView cannot show a PDF, so this page draws the file whose link follows its `#`. */
export function viewerPage(language: Language): string {
  const say = (key: MessageKey): string =>
    escape(translate(message(key), language));
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${say('files.viewer.title')}</title>
<link rel="stylesheet" href="viewer/page/viewer.css">
<script type="module" src="viewer/page/viewer.js"></script>
<p id="loading" role="status">${say('files.viewer.loading')}</p>
<p id="failed" role="alert" hidden>${say('files.viewer.failed')}</p>
<p id="damaged" role="alert" hidden>${say('files.viewer.damaged')}</p>
<form id="locked" hidden>
  <h1>${say('files.viewer.locked')}</h1>
  <label for="password">${say('files.viewer.password')}</label>
  <input id="password" type="password" autocomplete="off">
  <span id="wrong" role="alert" hidden>${say('files.viewer.wrongPassword')}</span>
  <button>${say('files.viewer.open')}</button>
</form>
<main id="pages" hidden></main>
</html>`;
}
