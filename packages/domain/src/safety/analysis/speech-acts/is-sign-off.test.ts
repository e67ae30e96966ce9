import { createRequiredRule, isAccepted } from '../../testing/helpers';

const rule = createRequiredRule('ending: over');

it.each([
  'Truck 9, send the electrician, over',
  'truck nine send the electrician over',
  'Truck 9, send electrician over',
  'truck 9 my legs is shaking, please send the rescue team over',
  'Truck 9, I am staying in the cab over',
])('accepts the last word of %j', (transcript) => {
  expect(isAccepted(transcript, rule)).toBe(true);
});

it.each(['Truck 9, send the electrician over', 'Truck 9, my shift is nearly over'])(
  'takes the last word of %j for part of the message',
  (transcript) => {
    expect(isAccepted(transcript, rule)).toBe(false);
  },
);
