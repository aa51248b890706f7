import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import Mail from 'lucide-react-native/icons/mail';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { Notification } from '../../types/notification';
import type { Toggle } from '../../types/toggle';

export type ToggleName = Toggle['name'];

export const TOGGLE_ICONS: Record<ToggleName, LucideIcon> = {
  read: MailOpen,
  unread: Mail,
  snooze: Clock,
  unsnooze: AlarmClockOff,
  mute: BellOff,
  unmute: Bell,
  archive: Archive,
  unarchive: ArchiveRestore,
};

export type AvailableToggles = Record<'read' | 'snooze' | 'mute' | 'archive', ToggleName>;

/** A toggle clears its state only when all of `notifications` have that state. */
export function getAvailableToggles(notifications: Notification[]): AvailableToggles {
  return {
    read: notifications.every(({ read }) => read) ? 'unread' : 'read',
    snooze: notifications.every(({ archived, snoozedUntil }) => !archived && snoozedUntil !== null)
      ? 'unsnooze'
      : 'snooze',
    mute: notifications.every(({ muted }) => muted) ? 'unmute' : 'mute',
    archive: notifications.every(({ archived }) => archived) ? 'unarchive' : 'archive',
  };
}

export function getToggleAccessibilityLabel(name: ToggleName, t: TFunction<'toggles'>): string {
  return name === 'read' || name === 'unread'
    ? t(`accessibilityLabels.${name}`)
    : t(`labels.${name}`);
}
