import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ProgressLine } from '../components/ui/ProgressLine';
import { ScreenLayout } from '../components/ui/ScreenLayout';
import { ScrollContent } from '../components/ui/ScrollContent';

export function WipeScreen(): ReactElement {
  const { t } = useTranslation('account');
  return (
    <ScreenLayout>
      <ScrollContent style={styles.content}>
        <ProgressLine message={t('wipe.progress')} />
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
