import { create } from 'zustand';

export interface OpenPrompt<Request, Answer> {
  request: Request;
  /** Null dismisses it. */
  answer: (answer: Answer | null) => void;
}

/** Joins a call that awaits the user to the overlay that asks them. */
export function createPrompt<Request, Answer = never>() {
  const useOpen = create<OpenPrompt<Request, Answer> | null>(() => null);

  function ask(request: Request): Promise<Answer | null> {
    useOpen.getState()?.answer(null);
    return new Promise((resolve) => {
      function answer(value: Answer | null) {
        useOpen.setState(null, true);
        resolve(value);
      }
      useOpen.setState({ request, answer }, true);
    });
  }

  return { ask, useOpen };
}
