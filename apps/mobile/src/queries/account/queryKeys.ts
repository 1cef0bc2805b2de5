/** The first element of every query key whose data belongs to the signed-in user. */
export const ACCOUNT_QUERY_NAMES = {
  account: 'account',
  history: 'cardHistory',
  payment: 'payment',
  cardLink: 'cardLink',
} as const;
