import { getPaymentEffect, getWebhookAction, isStillProcessing } from '../../src/accounts';

test.each([
  ['pending', 'succeeded', 'apply'],
  ['pending', 'failed', 'apply'],
  ['succeeded', 'refunded', 'apply'],
  ['succeeded', 'succeeded', 'ignore'],
  ['pending', 'refunded', 'queryGateway'],
  ['failed', 'succeeded', 'queryGateway'],
  ['succeeded', 'failed', 'queryGateway'],
  ['refunded', 'succeeded', 'queryGateway'],
])(
  'for a %s payment, the action on a %s webhook is %s',
  (currentState, reportedState, expected) => {
    expect(getWebhookAction(currentState, reportedState)).toBe(expected);
  },
);

test.each([
  ['pending', 'succeeded', 'credit'],
  ['failed', 'succeeded', 'credit'],
  ['succeeded', 'refunded', 'reverse'],
  ['pending', 'failed', 'none'],
  ['pending', 'refunded', 'none'],
  ['succeeded', 'succeeded', 'none'],
  ['succeeded', 'failed', 'none'],
  ['refunded', 'succeeded', 'none'],
  ['refunded', 'refunded', 'none'],
])('the effect of %s to %s is %s', (fromState, toState, expected) => {
  expect(getPaymentEffect(fromState, toState)).toBe(expected);
});

test.each([
  ['pending', '12:10:00', false],
  ['pending', '12:10:01', true],
  ['created', '12:10:01', true],
  ['failed', '12:10:01', false],
])('isStillProcessing for a %s payment from 12:00, at %s, is %s', (state, time, expected) => {
  expect(
    isStillProcessing({ state, createdAt: '2027-01-11T12:00:00Z' }, `2027-01-11T${time}Z`),
  ).toBe(expected);
});
