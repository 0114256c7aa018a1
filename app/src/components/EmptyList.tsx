import type { ReactElement } from 'react';
import { t } from '../i18n';
import EmptyState from './EmptyState';
import type { IconName } from './Icon';

interface Props {
  icon: IconName;
  /** A search or a filter is on, so the list may well have records. */
  narrowed: boolean;
  noneYet: string;
}

/** For a list under a `ListBar`. */
export default function EmptyList({ icon, narrowed, noneYet }: Props): ReactElement {
  return (
    <EmptyState
      icon={icon}
      title={narrowed ? t('nothingFound') : noneYet}
      detail={t(narrowed ? 'nothingFoundDetail' : 'addWithPlus')}
    />
  );
}
