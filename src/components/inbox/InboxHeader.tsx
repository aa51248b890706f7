import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { IconButton } from '../ui/IconButton';
import { Label } from '../ui/Label';
import { StateFilterMenu } from './StateFilterMenu';

export function InboxHeader(): ReactElement {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <Label role="heading" variant="largeTitle" allowFontScaling={false}>
        {t('title')}
      </Label>
      <StateFilterMenu />
      <View style={styles.actions}>
        <IconButton
          icon={SlidersHorizontal}
          label={t('rules')}
          onPress={() => navigation.navigate('Rules')}
        />
        <IconButton
          icon={Settings}
          label={t('settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: 56,
    gap: space[8],
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space[16],
    paddingRight: space[4],
  },
  actions: { flexDirection: 'row', marginLeft: 'auto' },
});
