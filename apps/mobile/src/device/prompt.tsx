import type { ComponentType } from 'react';
import { create } from 'zustand';

export interface PromptProps<Request, Answer = never> {
  request: Request;
  /** Null dismisses it. */
  answer: (answer: Answer | null) => void;
}

/** Gives a call that awaits the user's answer, and the overlay that shows `View` meanwhile. */
export function createPrompt<Request, Answer>(View: ComponentType<PromptProps<Request, Answer>>) {
  const useOpen = create<PromptProps<Request, Answer> | null>(() => null);

  function ask(request: Request): Promise<Answer | null> {
    // A double tap asks twice. The first question stands.
    if (useOpen.getState()) return Promise.resolve(null);
    return new Promise((resolve) => {
      function answer(value: Answer | null) {
        useOpen.setState(null, true);
        resolve(value);
      }
      useOpen.setState({ request, answer }, true);
    });
  }

  function Overlay() {
    const open = useOpen();
    return open && <View {...open} />;
  }

  return [ask, Overlay] as const;
}
