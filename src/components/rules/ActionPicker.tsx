import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANES } from '../../types/actor';
import { RULE_ACTIONS, type RuleDraft } from '../../types/rule';
import { LANE_APPEARANCE } from '../laneAppearance';
import { CardFootnote } from '../ui/CardFootnote';
import { OptionGroup } from './OptionGroup';
import { RULE_ACTION_APPEARANCE } from './ruleActionAppearance';

interface ActionPickerProps {
  draft: RuleDraft;
  onChange(changes: Partial<RuleDraft>): void;
}

export function ActionPicker({ draft, onChange }: ActionPickerProps): ReactElement {
  const { t } = useTranslation(['rules', 'common']);
  return (
    <>
      <OptionGroup
        title={t('editor.action')}
        options={RULE_ACTIONS}
        appearances={RULE_ACTION_APPEARANCE}
        selectedOption={draft.action}
        getLabel={action => t(`actions.${action}`)}
        onSelect={action => onChange({ action })}
      />
      {draft.action === 'setLane' && (
        <OptionGroup
          title={t('editor.lane')}
          options={LANES}
          appearances={LANE_APPEARANCE}
          selectedOption={draft.targetLane}
          getLabel={lane => t(`common:lanes.${lane}`)}
          onSelect={targetLane => onChange({ targetLane })}
        />
      )}
      <CardFootnote text={t(`editor.effects.${draft.action}`)} />
    </>
  );
}
