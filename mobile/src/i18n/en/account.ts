export const account = {
  title: 'Account',
  changePassword: 'Change password',
  currentPassword: 'Current password',
  otherPhones: 'Your other phones will be signed out.',
  passwordChanged: 'Password changed',
  delete: 'Delete account',
  deleteMessage:
    'Your sign-in is erased, and your email is removed from the orders you sent. This can’t be undone.',
  deleteOwnerMessage:
    'Your account, staff, customers, addresses and photos are erased. Only the record of payments is kept. This can’t be undone.',
  deleteForever: 'Delete permanently',
  forfeitTitle: 'Give up {{amount}} KWD?',
  forfeitMessage:
    'Your wallet isn’t empty. Once the account is deleted, you can’t use this balance.',
  forfeit: 'Give it up and delete',
  deleted: 'Your account was deleted',
};
