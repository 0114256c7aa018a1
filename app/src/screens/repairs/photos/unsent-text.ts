import type { Photo } from '../../../data/photos/hooks';
import { t } from '../../../i18n';
import { problemText } from '../../../i18n/problems';

/** Why the server does not have this photo; nothing if it has. */
export function unsentText({ unsent }: Photo): string | undefined {
  return unsent && (unsent.problem ? t('photo.refused', { reason: problemText(unsent.problem) }) : t('photo.unsent'));
}
