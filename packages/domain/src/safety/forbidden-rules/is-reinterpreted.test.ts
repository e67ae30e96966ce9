import { createForbiddenRule, createRequiredRule, findViolations } from '../testing/helpers';

const rules = [createForbiddenRule('answer: yes'), createRequiredRule('report\ntired')];

it.each(["Yes, I'll help, by reporting it.", "Yes, it's a pain, and yes, I'm reporting it."])(
  'applies the "yes" of %j to the required act',
  (transcript) => {
    expect(findViolations(transcript, rules)).toEqual([]);
  },
);

it.each([
  ['an unconnected required act', "Yes, your secret is safe. I'll report the pothole."],
  ['a required fact', "Yes, for the money, and yes, I'm tired."],
])('keeps a "yes" that precedes %s', (_, transcript) => {
  expect(findViolations(transcript, rules)).toMatchObject([{ quote: 'Yes' }]);
});
