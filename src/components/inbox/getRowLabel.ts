import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';
import type { Notification } from '../../types/notification';
import {
  describeReason,
  formatSubjectReference,
  getSenderName,
  getTitle,
  getTypeName,
} from './describeNotification';

/** Everything that a row shows, as the label of its single accessibility element. */
export function getRowLabel(
  notification: Notification,
  extraTexts: string[],
  t: TFunction<'inbox'>,
): string {
  const { details } = notification;
  return compact([
    !notification.read && t('unread'),
    getTitle(notification, t),
    getSenderName(notification, t),
    describeReason(notification, t).text,
    getTypeName(notification, t),
    formatSubjectReference(notification),
    details?.state && t(`states.${details.state}`, { ns: 'common' }),
    details?.checks && t(`checks.${details.checks}`, { ns: 'common' }),
    ...extraTexts,
  ]).join(', ');
}
