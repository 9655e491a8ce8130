import { createUserStore } from '../session/user-store.ts';

const store = createUserStore<Record<string, object | undefined>>('drafts', {});

/** What was entered in forms that haven't been sent, by each form's key. */
export const drafts = {
  read: <Values extends object>(key: string) =>
    store.getState()[key] as Partial<Values> | undefined,
  save: (key: string, values: object) => void store.setState({ [key]: values }),
  drop: (key: string) => void store.setState({ [key]: undefined }),
};
