import type { Contact } from '@homebell/domain';
import { Button } from '@mantine/core';
import { Link } from 'react-router';

/** Opens a parent's payments and balance. */
export function PaymentsLink({ parent }: { parent: Contact }) {
  if (!parent.phone) return null;
  return (
    <Button
      component={Link}
      to={`/payments?q=${encodeURIComponent(parent.phone)}`}
      variant="subtle"
    >
      Their payments
    </Button>
  );
}
