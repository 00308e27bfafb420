/** Taps a button that opens the file picker, and picks these contents by file name. */
export async function chooseFiles(
  person,
  button: string,
  files: Record<string, Buffer>,
) {
  const [chooser] = await Promise.all([
    person.page.waitForEvent('filechooser'),
    person.tap(button),
  ]);
  await chooser.setFiles(
    Object.entries(files).map(([name, buffer]) => ({
      name,
      buffer,
      mimeType: 'application/octet-stream',
    })),
  );
}
