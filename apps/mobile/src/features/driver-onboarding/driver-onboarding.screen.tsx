import { useDriver } from '@homebell/client';
import { useState } from 'react';
import { QueryScreen } from '../../common/index.ts';
import { DocumentsForm } from './documents-form.tsx';
import { Standing } from './standing.tsx';

export function DriverOnboardingScreen() {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <QueryScreen query={useDriver()}>
      {(driver) =>
        driver && !isEditing ? (
          <Standing driver={driver} onEdit={() => setIsEditing(true)} />
        ) : (
          <DocumentsForm driver={driver} onSent={() => setIsEditing(false)} />
        )
      }
    </QueryScreen>
  );
}
