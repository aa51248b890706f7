import BellOff from 'lucide-react-native/icons/bell-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useServices } from '../../hooks/useServices';
import { saveSettings } from '../../store/settings/settingsThunks';
import { LANE_APPEARANCE } from '../laneAppearance';
import { CardFootnote } from '../ui/CardFootnote';
import { IconTile } from '../ui/IconTile';
import { InsetCard } from '../ui/InsetCard';
import { ListRow } from '../ui/ListRow';
import { SectionCaption } from '../ui/SectionCaption';
import { TextButton } from '../ui/TextButton';
import { ToggleSwitch } from '../ui/ToggleSwitch';

export function NotificationSettingsGroup(): ReactElement {
  const { t } = useTranslation('alerts', { keyPrefix: 'settings' });
  const { alertNotifier } = useServices();
  const dispatch = useAppDispatch();
  const notifiesHumanRequests = useAppSelector(state => state.settings.notifiesHumanRequests);
  const { isGranted, requestPermission } = useNotificationPermission();
  const [wasDenied, setWasDenied] = useState(false);

  async function promptForPermission(): Promise<void> {
    setWasDenied(!(await requestPermission()));
  }

  async function changeRequestSetting(isOn: boolean): Promise<void> {
    await dispatch(saveSettings({ notifiesHumanRequests: isOn }));
    if (isOn) {
      await promptForPermission();
    }
  }

  return (
    <>
      <SectionCaption title={t('caption')} />
      <InsetCard>
        <ListRow
          leading={<IconTile icon={ShieldAlert} color="red" />}
          title={t('alerts')}
          value={isGranted ? t('allowed') : undefined}
          trailing={!isGranted && <TextButton label={t('allow')} onPress={promptForPermission} />}
        />
        <ListRow
          leading={<IconTile {...LANE_APPEARANCE.humans} />}
          title={t('requests')}
          detail={t('requestsDetail')}
          trailing={
            <ToggleSwitch
              label={t('requests')}
              isOn={notifiesHumanRequests}
              onChange={changeRequestSetting}
            />
          }
        />
        {wasDenied && !isGranted && (
          <ListRow
            leading={<IconTile icon={BellOff} color="orange" />}
            title={t('deniedTitle')}
            titleColor="orange"
            detail={t('deniedDetail')}
            onPress={() => alertNotifier.openSystemSettings()}
          />
        )}
      </InsetCard>
      <CardFootnote text={t('footnote')} />
    </>
  );
}
