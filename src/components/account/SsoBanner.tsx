import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/storeHooks';
import { Banner } from '../ui/Banner';
import { MissingNotificationsSheet } from './MissingNotificationsSheet';

/** Shown while GitHub omits the organizations for which the token has no SSO authorization. */
export function SsoBanner(): ReactElement {
  const { t } = useTranslation('account');
  const hasPartialResults = useAppSelector(state => state.sync.hasPartialSsoResults);
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  return (
    <>
      {hasPartialResults && (
        <Banner
          icon={KeyRound}
          color="orange"
          message={t('ssoBanner')}
          onPress={() => setIsHelpOpen(true)}
        />
      )}
      {isHelpOpen && <MissingNotificationsSheet onClose={() => setIsHelpOpen(false)} />}
    </>
  );
}
