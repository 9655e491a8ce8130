export const toGeolocation = ({ lat, lng }) => ({ latitude: lat, longitude: lng, accuracy: 5 });

/** Moves a phone that was opened with a `position`. */
export const moveTo = (page, position) => page.context().setGeolocation(toGeolocation(position));

export const tap = (page, name) => page.getByRole('button', { name, exact: true }).click();

/** Answers the open date or time picker with "2027-03-15" or "07:30". */
export async function answerPicker(page, value) {
  await page.getByTestId('system-picker').fill(value);
  await tap(page, 'OK');
}
