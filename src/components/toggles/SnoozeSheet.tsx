import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatClockTime } from '../../i18n/formatTime';
import {
  getSnoozeTarget,
  SNOOZE_OPTIONS,
  type SnoozeOption,
} from '../../triage/threads/snoozeTargets';
import { ChoiceSheet } from '../ui/ChoiceSheet';

const OPTION_ICONS: Record<SnoozeOption, LucideIcon> = {
  oneHour: Clock,
  threeHours: Clock,
  tomorrow: Sunrise,
  nextMonday: Calendar,
};

interface SnoozeSheetProps {
  onChoose(snoozedUntil: number): void;
  onClose(): void;
}

export function SnoozeSheet({ onChoose, onClose }: SnoozeSheetProps): ReactElement {
  const { t } = useTranslation('toggles');
  const now = useCurrentTime();
  return (
    <ChoiceSheet
      title={t('snoozeUntil')}
      choices={SNOOZE_OPTIONS.map(option => ({
        key: option,
        title: t(`snoozeOptions.${option}`),
        value: formatClockTime(getSnoozeTarget(option, now), now),
        appearance: { icon: OPTION_ICONS[option], color: 'orange' },
      }))}
      onChoose={option => onChoose(getSnoozeTarget(option, now))}
      onClose={onClose}
    />
  );
}
