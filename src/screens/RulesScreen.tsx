import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RuleList } from '../components/rules/RuleList';
import { ButtonFooter } from '../components/ui/ButtonFooter';
import { NavigationBar } from '../components/ui/NavigationBar';
import { PillButton } from '../components/ui/PillButton';
import { ScreenLayout } from '../components/ui/ScreenLayout';
import { ScrollContent } from '../components/ui/ScrollContent';
import { StatusPanel } from '../components/ui/StatusPanel';
import { useAppSelector } from '../hooks/storeHooks';

export function RulesScreen(): ReactElement {
  const { t } = useTranslation('rules');
  const navigation = useNavigation();
  const rules = useAppSelector(state => state.rules);
  return (
    <ScreenLayout>
      <NavigationBar title={t('title')} />
      {rules.length > 0 ? (
        <RuleList rules={rules} />
      ) : (
        <ScrollContent>
          <StatusPanel
            icon={SlidersHorizontal}
            color="green"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
          />
        </ScrollContent>
      )}
      <ButtonFooter>
        <PillButton
          icon={Plus}
          label={t('newRule')}
          onPress={() => navigation.navigate('RuleEditor', {})}
        />
      </ButtonFooter>
    </ScreenLayout>
  );
}
