import { formatDate } from '@app/i18n/formats';
import askUser from '@app/utils/askUser';
import type { Services } from '@app/services';

/** Asks whether a use-by date still holds. Resolves the date to keep, or null. */
export default async function askAboutDate(
  services: Services,
  useBy: string | null,
): Promise<string | null> {
  if (!useBy) return null;
  const shouldRemove = await askUser(services, 'removeDate', {
    date: formatDate(useBy, services.i18n),
    cancelLabel: services.i18n.t('questions.removeDate.no'),
  });
  return shouldRemove ? null : useBy;
}
