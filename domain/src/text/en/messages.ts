export const messages = {
  nameTaken: 'Another channel already has this name.',
  tooManyChannels: 'A centre can have {{max}} channels at most.',
  generalKeepsName: 'The general channel cannot be renamed.',
  tooFast: 'Too many messages at once. Wait a minute and try again.',
  notPlace: 'Give a message’s number or id, or a date and time.',
};
