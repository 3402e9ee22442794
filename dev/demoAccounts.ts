/** Logins created by the server's development seed. */
export const DEMO_ACCOUNTS = {
  mia: { label: 'Mia', email: 'mia@example.com' },
  lena: { label: 'Lena', email: 'lena@example.com' },
  moderator: { label: 'Moderator', email: 'moderator@example.com' },
};

export const DEMO_PASSWORD = 'swingtag-demo';
