import type { ReactElement } from 'react';

import { useAppSelector } from '@app/redux/hooks';
import { selectNfcAvailability } from '@app/features/tags/slice';

import NfcExplanation from './NfcExplanation';
import ScanPill from './ScanPill';

/** The Scan pill or, where NFC is off or absent, the explanation. */
function ScanButton(): ReactElement {
  const availability = useAppSelector(selectNfcAvailability);
  if (availability === 'on') return <ScanPill />;
  return <NfcExplanation availability={availability} />;
}

export default ScanButton;
