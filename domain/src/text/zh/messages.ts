import type { messages as english } from '../en/messages.ts';

export const messages: typeof english = {
  nameTaken: '已有频道使用这个名称。',
  tooManyChannels: '每间中心最多 {{max}} 个频道。',
  generalKeepsName: '“全体”频道不能重命名。',
  tooFast: '消息发得太快，请过一分钟再试。',
  notPlace: '请提供消息的序号或编号，或日期和时间。',
};
