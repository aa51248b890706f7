import { FlashList } from '@shopify/flash-list';
import { xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LicenseRow } from '../components/settings/LicenseRow';
import { Label } from '../components/ui/Label';
import { NavigationBar } from '../components/ui/NavigationBar';
import { ScreenLayout } from '../components/ui/ScreenLayout';
import { packages } from '../licenses/catalog.json';
import { space } from '../theme';

export function OpenSourceScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const insets = useSafeAreaInsets();
  const [expandedIndexes, setExpandedIndexes] = useState<number[]>([]);
  return (
    <ScreenLayout>
      <NavigationBar title={t('licenses.title')} />
      <FlashList
        data={packages}
        extraData={expandedIndexes}
        keyExtractor={({ name, version }) => `${name}@${version}`}
        renderItem={({ item, index }) => (
          <LicenseRow
            licensedPackage={item}
            isExpanded={expandedIndexes.includes(index)}
            onToggle={() => setExpandedIndexes(indexes => xor(indexes, [index]))}
          />
        )}
        ListHeaderComponent={
          <Label variant="footnote" color="labelSecondary" style={styles.introduction}>
            {t('licenses.introduction')}
          </Label>
        }
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space[16] }]}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space[16] },
  introduction: { paddingTop: space[12], paddingBottom: space[4] },
});
