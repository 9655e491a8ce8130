import { useLocation } from 'react-router';

/** The address of the open queue with no item chosen, such as `/tickets`. */
export function useQueuePath(): string {
  const [, queue] = useLocation().pathname.split('/');
  return `/${queue}`;
}
