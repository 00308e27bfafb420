import type { printouts as english } from '../en/printouts.ts';

export const printouts: typeof english = {
  title: '打印文件',
  open: '打印',
  ofCentre: '病区或整个中心',
  ofResident: '单个住户',
  hints: {
    transfer_sheet: '过敏、用药和生命体征，交给救护人员',
    mar_chart: '一个月的每次给药，附签名缩写和原因',
    rounds: '明天的给药，附签名栏',
    register: '住户名单，附房间和联系人',
    whole_record: '全部记录，包括更正',
    incident: '打开事故后打印，附照片',
  },
  everyone: '整个中心',
  withFormer: '包括已离开的住户',
  make: '生成 PDF',
  making: '正在生成 PDF',
  failed: '未能生成 PDF',
  audited: '每份文件都印有您的姓名，并记入审计记录。',
  offline: '文件在服务器上生成，因此需要网络连接。',
  print_one: '打印 {{count}} 页',
  print_other: '打印 {{count}} 页',
  printOrShare_one: '打印或分享 {{count}} 页',
  printOrShare_other: '打印或分享 {{count}} 页',
};
