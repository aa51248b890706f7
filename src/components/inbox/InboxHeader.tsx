import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Label } from '../ui/Label';
import { StateFilterMenu } from './StateFilterMenu';

export function InboxHeader(): ReactElement {
  const { t } = useTranslation('inbox');
  return (
    <View style={styles.header}>
      <Label role="heading" variant="largeTitle" allowFontScaling={false}>
        {t('title')}
      </Label>
      <StateFilterMenu />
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
});
