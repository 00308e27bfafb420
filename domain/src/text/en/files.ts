export const files = {
  missing: 'Send one file as multipart form data, in a field named "file".',
  empty: 'This file is empty.',
  tooLarge: 'This file is larger than {{max}} MB.',
  unsupported: 'Use a PDF, or a JPEG, PNG or WebP photo.',
  heic: 'HEIC photos do not open on every device. Save it as a JPEG first.',
  tooManyWaiting:
    'Too many of your uploads are not attached to anything. Try again tomorrow.',
  stillUploading: 'Wait until the file has uploaded.',
  notAvailable: 'This file is no longer available. Choose it again.',
  needs: {
    photo: 'This must be a photo.',
    pdf: 'This must be a PDF.',
  },
  viewer: {
    title: 'Document',
    loading: 'Opening…',
    failed: 'This file could not be opened. Go back and open it again.',
    damaged: 'This file is damaged. Ask whoever uploaded it for a new copy.',
    locked: 'This PDF is protected by a password.',
    password: 'Password',
    wrongPassword: 'That password is not right.',
    open: 'Open',
  },
};
