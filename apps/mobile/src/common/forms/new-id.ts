import { randomUUID } from 'expo-crypto';

/** The id of a record about to be created. Sending the same one again makes no second record. */
export const newId = (): string => randomUUID();
