import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Globe from 'lucide-react-native/icons/globe';
import Scale from 'lucide-react-native/icons/scale';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { version } from '../../package.json';
import { DisclosureRow } from '../components/settings/DisclosureRow';
import { AppMark } from '../components/ui/AppMark';
import { CardFootnote } from '../components/ui/CardFootnote';
import { IconTile } from '../components/ui/IconTile';
import { InsetCard } from '../components/ui/InsetCard';
import { Label } from '../components/ui/Label';
import { ListRow } from '../components/ui/ListRow';
import { NavigationBar } from '../components/ui/NavigationBar';
import { ScreenLayout } from '../components/ui/ScreenLayout';
import { ScrollContent } from '../components/ui/ScrollContent';
import { SectionCaption } from '../components/ui/SectionCaption';
import { space } from '../theme';

const PRIVACY_TOPICS = [
  { topic: 'network', icon: Globe },
  { topic: 'storage', icon: Smartphone },
  { topic: 'tracking', icon: EyeOff },
  { topic: 'deletion', icon: Trash },
] as const;

export function AppInfoScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  return (
    <ScreenLayout>
      <NavigationBar title={t('about.title')} />
      <ScrollContent>
        <View style={styles.header}>
          <AppMark size={80} />
          <Label variant="title" style={styles.appName}>
            {t('common:appName')}
          </Label>
          <Label color="labelSecondary" selectable>
            {t('about.version', { version })}
          </Label>
        </View>
        <SectionCaption title={t('about.privacyCaption')} />
        <InsetCard>
          {PRIVACY_TOPICS.map(({ topic, icon }) => (
            <ListRow
              key={topic}
              accessible
              leading={<IconTile icon={icon} color="green" />}
              title={t(`about.privacy.${topic}.title`)}
              detail={t(`about.privacy.${topic}.detail`)}
            />
          ))}
        </InsetCard>
        <SectionCaption title={t('about.legalCaption')} />
        <InsetCard>
          <DisclosureRow
            icon={Scale}
            color="green"
            title={t('licenses.link')}
            onPress={() => navigation.navigate('OpenSource')}
          />
        </InsetCard>
        <CardFootnote text={t('about.disclaimer')} />
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', paddingTop: space[16], paddingBottom: space[8] },
  appName: { marginTop: space[12] },
});
