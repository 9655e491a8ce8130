import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

/** Moves the clock on, running the timers that fall due and letting replies arrive. */
export async function wait(ms = 10) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  // What was drawn just now may have sent requests of its own.
  await act(() => jest.advanceTimersByTimeAsync(2));
}

export async function tap(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
  await wait();
}

export async function fill(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await wait();
}
