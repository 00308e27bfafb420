// These run in the browser, so each has to stand alone.

/** Notes what can come and go between two looks by a test. */
export function keepWatch() {
  const watched = (window.watched = { begun: 0, ended: 0, toasts: new Set() });

  window.XMLHttpRequest = class extends XMLHttpRequest {
    send(body) {
      watched.begun++;
      this.addEventListener('loadend', () => watched.ended++);
      super.send(body);
    }
  };

  new MutationObserver(() => {
    for (const toast of document.querySelectorAll('[role=status]'))
      watched.toasts.add(toast.textContent.replaceAll('\u00a0', ' '));
  }).observe(document, { subtree: true, childList: true, characterData: true });
  for (const action of ['pointerdown', 'keydown'])
    addEventListener(action, () => watched.toasts.clear(), { capture: true });
}

/** Those since the person last acted. */
export const toastsShown = () => [...window.watched.toasts];

/** Resolves once every request has been answered, drawn and stored, and has led to no other. */
export async function comeToRest() {
  const { watched } = window;
  const resultOf = request =>
    new Promise(resolve => (request.onsuccess = () => resolve(request.result)));

  let answered;
  do {
    answered = watched.ended;
    // A reply can bring a screen, which reads storage and only then asks the server.
    for (let step = 0; step < 3; step++) {
      await new Promise(requestAnimationFrame);
      for (const { name } of await indexedDB.databases()) {
        const database = await resultOf(indexedDB.open(name));
        // A read waits for the writes that began before it.
        for (const store of database.objectStoreNames)
          await resultOf(
            database.transaction(store).objectStore(store).count(),
          );
        database.close();
      }
    }
  } while (watched.begun > answered);
}
