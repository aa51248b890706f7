import ScanFace from 'lucide-react-native/icons/scan-face';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useIsBiometricsEnrolled } from '../../hooks/useIsBiometricsEnrolled';
import { setLockEnabled } from '../../store/lock/setLockEnabled';
import { saveSettings } from '../../store/settings/settingsThunks';
import { LOCK_TIMEOUTS_SEC } from '../../types/settings';
import { ChoiceRow } from '../settings/ChoiceRow';
import { CardFootnote } from '../ui/CardFootnote';
import { IconTile } from '../ui/IconTile';
import { InsetCard } from '../ui/InsetCard';
import { ListRow } from '../ui/ListRow';
import { SectionCaption } from '../ui/SectionCaption';
import { ToggleSwitch } from '../ui/ToggleSwitch';

export function LockSettingsGroup(): ReactElement {
  const { t } = useTranslation('lock', { keyPrefix: 'settings' });
  const dispatch = useAppDispatch();
  const isEnrolled = useIsBiometricsEnrolled();
  const { lockEnabled, lockTimeoutSec } = useAppSelector(state => state.settings);
  // The passcode can still turn off a lock whose biometrics were removed.
  const isUnavailable = !isEnrolled && !lockEnabled;
  return (
    <>
      <SectionCaption title={t('caption')} />
      <InsetCard>
        <ListRow
          leading={<IconTile icon={ScanFace} color={isUnavailable ? 'labelSecondary' : 'green'} />}
          title={t('lock')}
          trailing={
            <ToggleSwitch
              label={t('lock')}
              isOn={lockEnabled}
              isDisabled={isUnavailable}
              onChange={isOn => dispatch(setLockEnabled(isOn))}
            />
          }
        />
        {lockEnabled && (
          <ChoiceRow
            icon={Timer}
            title={t('timeout')}
            choices={LOCK_TIMEOUTS_SEC.map(key => ({ key, title: t(`timeouts.${key}`) }))}
            selectedKey={lockTimeoutSec}
            onChoose={timeoutSec => dispatch(saveSettings({ lockTimeoutSec: timeoutSec }))}
          />
        )}
      </InsetCard>
      {isUnavailable && <CardFootnote text={t('notEnrolled')} />}
    </>
  );
}
