export const DAY_PRESETS = [
  { name: 'everyDay', days: [0, 1, 2, 3, 4, 5, 6] },
  { name: 'weekdays', days: [1, 2, 3, 4, 5] },
] as const;

export function findDayPreset(days: number[]) {
  return DAY_PRESETS.find(
    (preset) =>
      preset.days.length === days.length && preset.days.every((day) => days.includes(day)),
  );
}

export function toggleDay(days: number[], toggledDay: number): number[] {
  return days.includes(toggledDay)
    ? days.filter((day) => day !== toggledDay)
    : [...days, toggledDay].sort((first, second) => first - second);
}
