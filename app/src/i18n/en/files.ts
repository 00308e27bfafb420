export const files = {
  sources: {
    camera: 'Take photo',
    library: 'Choose photo',
    file: 'Choose file',
  },
  refused:
    'Santun cannot use the camera or photos on this phone, so choose a file instead.',
  uploading: 'Uploading',
  attached: { photo: 'Photo attached', pdf: 'PDF attached' },
  download: 'Save a copy',
  remove: 'Remove the file',
};
