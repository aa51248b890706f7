import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/storeHooks';
import { describeAlertCount } from '../../store/alerts/createLocalNotification';
import { selectNewAlerts } from '../../store/inbox/inboxSelectors';
import { Banner } from '../ui/Banner';

export function AlertBanner({
  onView,
}: {
  onView(threadIds: string[]): void;
}): ReactElement | null {
  const { t } = useTranslation('alerts');
  const alerts = useAppSelector(selectNewAlerts);
  if (alerts.length === 0) {
    return null;
  }
  return (
    <Banner
      icon={ShieldAlert}
      color="red"
      message={describeAlertCount(alerts)}
      trailingText={t('view')}
      onPress={() => onView(alerts.map(({ id }) => id))}
    />
  );
}
