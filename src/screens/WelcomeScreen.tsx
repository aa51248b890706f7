import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WipeBanners } from '../components/account/WipeBanners';
import { LANE_APPEARANCE } from '../components/laneAppearance';
import { AppMark } from '../components/ui/AppMark';
import { Banner } from '../components/ui/Banner';
import { ButtonFooter } from '../components/ui/ButtonFooter';
import { Chip } from '../components/ui/Chip';
import { IconTile } from '../components/ui/IconTile';
import { InsetCard } from '../components/ui/InsetCard';
import { Label } from '../components/ui/Label';
import { ListRow } from '../components/ui/ListRow';
import { PillButton } from '../components/ui/PillButton';
import { ScreenLayout } from '../components/ui/ScreenLayout';
import { ScrollContent } from '../components/ui/ScrollContent';
import { useServices } from '../hooks/useServices';
import { space } from '../theme';
import { LANES } from '../types/actor';

const PRIVACY_POINTS = [
  { key: 'local', icon: Smartphone },
  { key: 'keychain', icon: KeyRound },
  { key: 'tracking', icon: EyeOff },
] as const;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation(['connect', 'common']);
  const navigation = useNavigation();
  const hasClientId = useServices().githubConfig.clientId !== null;
  return (
    <ScreenLayout>
      <WipeBanners />
      <ScrollContent style={styles.content}>
        <View style={styles.introduction}>
          <AppMark size={88} />
          <Label role="heading" variant="largeTitle" style={styles.appName}>
            {t('common:appName')}
          </Label>
          <Label variant="headline" weight="regular" color="labelSecondary" isCentered>
            {t('tagline')}
          </Label>
          <View style={styles.lanes}>
            {LANES.map(lane => (
              <Chip key={lane} {...LANE_APPEARANCE[lane]} label={t(`common:lanes.${lane}`)} />
            ))}
          </View>
        </View>
        <View style={styles.privacy}>
          <InsetCard>
            {PRIVACY_POINTS.map(({ key, icon }) => (
              <ListRow
                key={key}
                accessible
                leading={<IconTile icon={icon} color="green" />}
                title={t(`privacy.${key}.title`)}
                detail={t(`privacy.${key}.detail`)}
              />
            ))}
          </InsetCard>
          <Label variant="footnote" color="labelSecondary" isCentered>
            {t('scopeNote')}
          </Label>
        </View>
      </ScrollContent>
      <ButtonFooter>
        {hasClientId ? (
          <PillButton label={t('connectAccount')} onPress={() => navigation.navigate('Connect')} />
        ) : (
          <Banner icon={Info} color="orange" message={t('missingClientId')} />
        )}
        <PillButton
          variant={hasClientId ? 'plain' : 'primary'}
          label={t('usePersonalToken')}
          onPress={() => navigation.navigate('PersonalToken')}
        />
      </ButtonFooter>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'space-evenly', gap: space[20] },
  introduction: { alignItems: 'center', gap: space[8] },
  appName: { marginTop: space[8] },
  lanes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space[8],
    marginTop: space[8],
  },
  privacy: { gap: space[12] },
});
