export const requests = {
  ownRequest: 'This is your own, so someone else has to decide it.',
  needsManagement: 'A claim over RM {{limit}} waits for management.',
  notYours: 'Only the person who made a request can cancel it.',
  alreadyClosed: 'This request has already been decided or cancelled.',
  notWithdrawable: 'Only leave that stands approved can be withdrawn.',
  news: {
    pending: {
      leave: '{{name}} applied for leave.',
      claim: '{{name}} sent a claim.',
      stock: '{{name}} asked for stock.',
    },
    approved: {
      leave: '{{name}} approved your leave.',
      claim: '{{name}} approved your claim.',
      stock: '{{name}} approved your stock request.',
    },
    rejected: {
      leave: '{{name}} rejected your leave.',
      claim: '{{name}} rejected your claim.',
      stock: '{{name}} rejected your stock request.',
    },
    absence: '{{name}} recorded your absence.',
    withdrawn: '{{name}} withdrew your leave.',
  },
  facts: {
    day: '{{from}}',
    days: '{{from}} to {{to}}',
    amount: '{{amount}}',
    stock: '{{name}}: {{qty}} {{unit}}',
  },
};
