import testAccounts from './testAccounts.json';

export const TEST_PASSWORD = testAccounts.password;

export const TEST_ACCOUNTS = [
  {...testAccounts.accounts.freeMember, description: 'Free member'},
  {
    ...testAccounts.accounts.subscriber,
    description: 'Subscriber with eight weeks of history',
  },
  {...testAccounts.accounts.coach, description: 'Coach'},
  {...testAccounts.accounts.editor, description: 'Editor'},
];
