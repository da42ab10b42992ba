import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@app/redux/hooks';
import { selectAreSettingsStored } from '@app/features/app/slice';

/** The message to show from a failed write of the settings until one succeeds. */
export default function useSettingsError(): string | null {
  const { t } = useTranslation();
  const areStored = useAppSelector(selectAreSettingsStored);
  return areStored ? null : t('errors.notStored');
}
