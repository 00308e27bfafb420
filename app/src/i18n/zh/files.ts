import type { files as english } from '../en/files.ts';

export const files: typeof english = {
  sources: {
    camera: '拍照',
    library: '选择照片',
    file: '选择文件',
  },
  refused: 'Santun 无法使用此手机的相机或相册，请改为选择文件。',
  uploading: '上传中',
  attached: { photo: '已附上照片', pdf: '已附上 PDF' },
  download: '保存副本',
  remove: '移除文件',
};
