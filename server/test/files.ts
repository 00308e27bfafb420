/** The smallest files that pass for their type. */
export const PDF = Buffer.from('%PDF-1.4\n%%EOF\n');
export const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

export function upload(person, content, name = 'upload', type = '') {
  const form = new FormData();
  form.append('file', new Blob([content], { type }), name);
  return person.post('/files', form);
}
