import { createDrill, passDrill } from './drill';

const DRILL = createDrill('loto-conveyor.confirm-isolation', ['isolation_confirmed'], '2027-03-01');

it('returns after 1, 3 and 7 days and then ends', () => {
  const second = passDrill(DRILL, DRILL.dueDate);
  const third = passDrill(second, second.dueDate);
  const finished = passDrill(third, third.dueDate);

  expect([DRILL, second, third, finished].map((drill) => drill.dueDate)).toEqual([
    '2027-03-02',
    '2027-03-05',
    '2027-03-12',
    null,
  ]);
});

it('ignores a pass before the due date', () => {
  expect(passDrill(DRILL, '2027-03-01')).toBe(DRILL);
});

it('counts the next interval from the date of a late pass', () => {
  expect(passDrill(DRILL, '2027-03-10').dueDate).toBe('2027-03-13');
});
