import { useNavigation } from '@react-navigation/native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Info from 'lucide-react-native/icons/info';
import Moon from 'lucide-react-native/icons/moon';
import Palette from 'lucide-react-native/icons/palette';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { saveSettings } from '../../store/settings/settingsThunks';
import { APPEARANCES, SYNC_INTERVALS_MIN } from '../../types/settings';
import { MissingNotificationsSheet } from '../account/MissingNotificationsSheet';
import { InsetCard } from '../ui/InsetCard';
import { SectionCaption } from '../ui/SectionCaption';
import { ChoiceRow } from './ChoiceRow';
import { DisclosureRow } from './DisclosureRow';

const APPEARANCE_ICONS = { system: Smartphone, dark: Moon, light: Sun };

export function GeneralSettingsGroup(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.settings);
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  return (
    <>
      <SectionCaption title={t('general')} />
      <InsetCard>
        <ChoiceRow
          icon={RefreshCw}
          title={t('syncInterval.title')}
          choices={SYNC_INTERVALS_MIN.map(minutes =>
            minutes === 0
              ? { key: minutes, title: t('syncInterval.off'), detail: t('syncInterval.offDetail') }
              : { key: minutes, title: t('syncInterval.minutes', { minutes }) },
          )}
          selectedKey={settings.syncIntervalMin}
          onChoose={syncIntervalMin => dispatch(saveSettings({ syncIntervalMin }))}
        />
        <ChoiceRow
          icon={Palette}
          title={t('appearance.title')}
          choices={APPEARANCES.map(key => ({
            key,
            title: t(`appearance.${key}`),
            appearance: { icon: APPEARANCE_ICONS[key], color: 'green' },
          }))}
          selectedKey={settings.appearance}
          onChoose={appearance => dispatch(saveSettings({ appearance }))}
        />
        <DisclosureRow
          icon={CircleQuestionMark}
          color="green"
          title={t('missingNotifications')}
          onPress={() => setIsHelpOpen(true)}
        />
        <DisclosureRow
          icon={Info}
          color="green"
          title={t('about.title')}
          onPress={() => navigation.navigate('AppInfo')}
        />
      </InsetCard>
      {isHelpOpen && <MissingNotificationsSheet onClose={() => setIsHelpOpen(false)} />}
    </>
  );
}
