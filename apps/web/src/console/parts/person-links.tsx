import type { Contact } from '@homebell/domain';
import { Button } from '@mantine/core';
import { Link } from 'react-router';

function QuietLink({ to, label }: { to: string; label: string }) {
  return (
    <Button component={Link} to={to} variant="subtle" px="xs">
      {label}
    </Button>
  );
}

export function RidesLink({ person }: { person: Contact }) {
  return <QuietLink to={`/people/${person.id}`} label="Their rides" />;
}

/** Opens a parent's payments and balance, which are found by phone. */
export function PaymentsLink({ person: { role, phone } }: { person: Contact }) {
  if (role !== 'parent' || !phone) return null;
  return <QuietLink to={`/payments?q=${encodeURIComponent(phone)}`} label="Their payments" />;
}
