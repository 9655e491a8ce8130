/** A LIKE pattern in which the typed text stands for itself. */
export const containing = (text: string) => `%${text.replace(/[%_\\]/g, '\\$&')}%`;
