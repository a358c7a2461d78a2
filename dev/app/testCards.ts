/** Any future expiry and any security code will do. */
export const testCards: { number: string; token: string; outcome: string }[] = [
  { number: '4242 4242 4242 4242', token: 'tok_ok', outcome: 'succeeds' },
  { number: '4000 0000 0000 0002', token: 'tok_declined', outcome: 'is declined' },
  { number: '4000 0000 0000 0119', token: 'tok_slow', outcome: 'is charged, but the answer comes late' },
];
