import { attachNumbers } from './attach-numbers';

it('joins each number to the word before it', () => {
  expect(attachNumbers('Truck 14, hold at bench 50.')).toBe(
    'Truck\u00a014, hold at bench\u00a050.',
  );
});
