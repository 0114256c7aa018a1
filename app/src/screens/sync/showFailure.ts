import { showNotice } from '../../components/Toasts';
import { failureText } from '../../i18n/problems';

export function showFailure(error: unknown): void {
  showNotice(failureText(error));
}
