import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useOpenGitHubSettings } from '../../hooks/useOpenGitHubSettings';
import { disconnectAccount } from '../../store/session/disconnectAccount';
import { space } from '../../theme';
import { Banner } from '../ui/Banner';

/** Reports what a disconnect left on the phone or on GitHub. */
export function WipeBanners(): ReactElement | null {
  const { t } = useTranslation(['account', 'common']);
  const dispatch = useAppDispatch();
  const openGitHubSettings = useOpenGitHubSettings();
  const lastWipe = useAppSelector(state => state.session.lastWipe);
  if (!lastWipe) {
    return null;
  }
  const { isComplete, revocation } = lastWipe;
  return (
    <View style={styles.banners}>
      {!isComplete && (
        <Banner
          icon={CircleAlert}
          color="red"
          message={t('wipe.incomplete')}
          trailingText={t('common:retry')}
          onPress={() => dispatch(disconnectAccount())}
        />
      )}
      {revocation && (
        <Banner
          icon={revocation === 'revoked' ? CircleCheck : KeyRound}
          color={revocation === 'revoked' ? 'green' : 'orange'}
          message={t(`revocation.${revocation}`)}
          onPress={() => openGitHubSettings(revocation === 'skipped' ? 'tokens' : 'appAccess')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: space[8], paddingHorizontal: space[16], paddingTop: space[8] },
});
