import type { files as english } from '../en/files.ts';

export const files: typeof english = {
  missing: '请以 multipart 表单发送一个文件，字段名为“file”。',
  empty: '这个文件是空的。',
  tooLarge: '这个文件超过 {{max}} MB。',
  unsupported: '请使用 PDF，或 JPEG、PNG、WebP 照片。',
  heic: '有些设备打不开 HEIC 照片，请先另存为 JPEG。',
  tooManyWaiting: '您上传后未使用的文件太多，请明天再试。',
  stillUploading: '请等文件上传完毕。',
  notAvailable: '这个文件已无法使用，请重新选择。',
  needs: {
    photo: '必须是照片。',
    pdf: '必须是 PDF。',
  },
  viewer: {
    title: '文件',
    loading: '正在打开……',
    failed: '无法打开这个文件。请返回后重新打开。',
    damaged: '这个文件已损坏。请上传者重新提供。',
    locked: '这个 PDF 设有密码。',
    password: '密码',
    wrongPassword: '密码不正确。',
    open: '打开',
  },
};
