import { useDriverDocuments, useSubmitDocuments } from '@homebell/client';
import {
  areSameDetails,
  checkLicenceExpiry,
  checkLicenceNo,
  checkPlate,
  detailsOf,
  DOCUMENT_KINDS,
  type DocumentKind,
  type Driver,
  DRIVER_TEXT_RULES,
  type DriverDetails,
  PASSENGER_SEATS,
} from '@homebell/domain';
import { haptics, useToast } from '@homebell/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm, useToday } from '../../common/index.ts';
import { useDevice } from '../../device/device.context.tsx';
import type { PickedFile } from '../../device/device.types.ts';

type Typed = Record<keyof DriverDetails, string>;

const BLANK: Typed = {
  licenceNo: '',
  licenceExpiry: '',
  make: '',
  model: '',
  plate: '',
  seats: '4',
};

const toDetails = (typed: Typed): DriverDetails => ({ ...typed, seats: Number(typed.seats) });

const isSeatCount = (seats: number) =>
  Number.isInteger(seats) && seats >= PASSENGER_SEATS.min && seats <= PASSENGER_SEATS.max;

/** Kept out of the draft, since the system may delete a picked file once the app closes. */
function usePickedFiles(driver: Driver | null) {
  const held = useDriverDocuments({ enabled: driver !== null }).data;
  const [picked, setPicked] = useState<Partial<Record<DocumentKind, PickedFile>>>({});
  const isHeld = (kind: DocumentKind) => driver !== null && held?.[kind] !== null;
  return {
    picked,
    isHeld,
    missing: DOCUMENT_KINDS.filter((kind) => !picked[kind] && !isHeld(kind)),
    pick: (kind: DocumentKind, file: PickedFile) =>
      setPicked((others) => ({ ...others, [kind]: file })),
  };
}

export function useDocumentsForm(driver: Driver | null, onSent: () => void) {
  const { t } = useTranslation('translation', { keyPrefix: 'driverOnboarding' });
  const toast = useToast();
  const today = useToday();
  const { files } = useDevice();
  const submission = useSubmitDocuments();
  const { picked, isHeld, missing, pick } = usePickedFiles(driver);
  const [wasChecked, setWasChecked] = useState(false);

  const form = useForm<Typed>({
    initialValues: driver ? { ...detailsOf(driver), seats: String(driver.vehicle.seats) } : BLANK,
    textRules: DRIVER_TEXT_RULES,
    validate: ({ licenceNo, licenceExpiry, plate, seats }) => ({
      licenceNo: checkLicenceNo(licenceNo)?.message,
      licenceExpiry: licenceExpiry
        ? checkLicenceExpiry(licenceExpiry, today)?.message
        : t('expiryMissing'),
      plate: checkPlate(plate)?.message,
      seats: !isSeatCount(Number(seats)) && t('seatsWrong', PASSENGER_SEATS),
    }),
    draftKey: driver ? undefined : 'driverDetails',
    async onSubmit(typed) {
      await submission.mutateAsync(await files.toForm({ ...typed, ...picked }));
      toast(t('sent'));
      onSent();
    },
  });
  const names = Object.keys(BLANK) as (keyof Typed)[];
  const hasFiles = Object.keys(picked).length > 0;

  return {
    form,
    hasFiles,
    isUnchanged: !!driver && !hasFiles && areSameDetails(detailsOf(driver), toDetails(form.values)),
    showsErrors: wasChecked && (missing.length > 0 || names.some((name) => form.field(name).error)),
    document: (kind: DocumentKind) => ({
      kind,
      file: picked[kind],
      isHeld: isHeld(kind),
      error: wasChecked && missing.includes(kind) ? t('file.missing') : undefined,
      onPick: (file: PickedFile) => {
        pick(kind, file);
        // Like any other change, a new file clears the refusal of the last try.
        form.set({});
      },
    }),
    /** Marks whatever is missing or wrong, and says whether the form can be sent. */
    check: (): boolean => {
      setWasChecked(true);
      const isComplete = form.check(...names) && missing.length === 0;
      if (!isComplete) haptics.warn();
      return isComplete;
    },
  };
}
