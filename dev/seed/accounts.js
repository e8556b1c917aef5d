// The test logins of `npm run dev`.
export const PASSWORD = 'canyon-demo';

export const DISPATCHER = { username: 'dispatch', displayName: 'Rosa Delgado' };

export const WORKERS = [
  { username: 'm.ortiz', displayName: 'Marco Ortiz' },
  { username: 'a.khan', displayName: 'Aisha Khan' },
  { username: 'j.li', displayName: 'June Li' },
  { username: 'd.walsh', displayName: 'Dan Walsh' },
];
