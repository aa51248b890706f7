import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { createTemplateDraft, TEMPLATE_IDS } from '../../rules/templates';
import { space } from '../../theme';
import type { RuleDraft } from '../../types/rule';
import { ChoiceSheet } from '../ui/ChoiceSheet';
import { Icon } from '../ui/Icon';
import { InsetCard } from '../ui/InsetCard';
import { ListRow } from '../ui/ListRow';
import { RULE_ACTION_APPEARANCE } from './ruleActionAppearance';

export function TemplatePicker({ onChoose }: { onChoose(draft: RuleDraft): void }): ReactElement {
  const { t } = useTranslation('rules');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <InsetCard style={styles.card}>
        <ListRow
          title={t('editor.useTemplate')}
          leading={<Icon icon={LayoutTemplate} color="green" />}
          trailing={<Icon icon={ChevronRight} />}
          onPress={() => setIsOpen(true)}
        />
      </InsetCard>
      {isOpen && (
        <ChoiceSheet
          title={t('editor.templates')}
          choices={TEMPLATE_IDS.map(key => {
            const { name, action } = createTemplateDraft(key);
            const detail = t(`templates.${key}.detail`);
            return { key, title: name, detail, appearance: RULE_ACTION_APPEARANCE[action] };
          })}
          onChoose={templateId => onChoose(createTemplateDraft(templateId))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space[12] },
});
