import { fromPickerDate, toPickerDates } from './native/picker-dates.ts';
import { limitedPickers } from './pickers.ts';

it.each([
  ['04:59', '05:00'],
  ['07:30', '07:30'],
  ['21:01', '21:00'],
  [null, null],
])('a clock that knows no limits and is set to %s gives %s', async (set, given) => {
  const pickers = limitedPickers(async () => set);

  const picked = await pickers.time({ title: '', value: '08:00', min: '05:00', max: '21:00' });

  expect(picked).toBe(given);
});

it.each([
  ['time', '07:30'],
  ['time', '02:30'],
  ['date', '2027-03-14'],
  ['date', '2027-03-28'],
])("the %s %s comes back from the system's picker as it went in", (mode, value) => {
  const shown = toPickerDates({ title: '', mode, value }).value;

  expect(fromPickerDate(mode, shown)).toBe(value);
});
