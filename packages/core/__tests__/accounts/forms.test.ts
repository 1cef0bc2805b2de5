import { addCardFormSchema, createAccountFormSchema, signInFormSchema } from '../../src/accounts';

function parseCardForm(cardNumber) {
  return addCardFormSchema.safeParse({ cardNumber, label: '', lastJourneyStart: '' });
}

test.each(['1234 5678 9012', '1234-5678-9012', ' 1234–5678\u00a09012 '])(
  'normalizes the card number "%s"',
  (cardNumber) => {
    expect(parseCardForm(cardNumber).data.cardNumber).toBe('123456789012');
  },
);

test.each(['1234 5678 901', '1234 5678 9012 3', '1234 5678 9O12'])(
  'asks for 12 digits in place of "%s"',
  (cardNumber) => {
    expect(parseCardForm(cardNumber).error.issues[0].message).toBe(
      'Enter the 12 digits on your card.',
    );
  },
);

describe('the sign-in form', () => {
  const form = { email: ' Name@Example.com ', password: ' Secret ' };

  test('normalizes the e-mail address', () => {
    expect(signInFormSchema.parse(form).email).toBe('name@example.com');
  });

  test('leaves the password as typed', () => {
    expect(signInFormSchema.parse(form).password).toBe(' Secret ');
  });
});

test('a new password needs 8 characters', () => {
  const result = createAccountFormSchema.safeParse({
    name: 'Name',
    email: 'name@example.com',
    password: '1234567',
  });

  expect(result.error.issues).toMatchObject([
    { path: ['password'], message: 'Use at least 8 characters.' },
  ]);
});
