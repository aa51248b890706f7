import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectNotification } from '../../store/threads/notificationSelectors';
import { LANE_APPEARANCE } from '../laneAppearance';
import { RULE_ACTION_APPEARANCE } from '../rules/ruleActionAppearance';
import { Avatar } from '../ui/Avatar';
import { ICON_TILE_SIZE, IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { explainActor, explainLane, explainRuleOutcome } from './explainNotification';
import { ExplanationActions } from './ExplanationActions';

interface ExplanationSheetProps {
  threadId: string;
  onClose(): void;
}

export function ExplanationSheet({
  threadId,
  onClose,
}: ExplanationSheetProps): ReactElement | null {
  const { t } = useTranslation(['explanation', 'common']);
  const notification = useAppSelector(state => selectNotification(state, threadId));
  if (!notification) {
    return null;
  }
  const { activity, actorLogin, lane, ruleOutcomes } = notification;
  return (
    <Sheet title={t('title')} onClose={onClose}>
      <ListRow
        accessible
        leading={
          <Avatar
            name={actorLogin ?? '?'}
            url={activity?.actor.avatarUrl ?? null}
            size={ICON_TILE_SIZE}
          />
        }
        title={actorLogin ?? t('actor.unknownTitle')}
        detail={explainActor(notification, t)}
      />
      <ListRow
        accessible
        leading={<IconTile {...LANE_APPEARANCE[lane]} />}
        title={t('lane.title', { lane: t(`common:lanes.${lane}`) })}
        detail={explainLane(notification, t)}
      />
      {ruleOutcomes.map(outcome => {
        const { icon, color } = RULE_ACTION_APPEARANCE[outcome.rule.action];
        return (
          <ListRow
            key={outcome.rule.id}
            accessible
            leading={<IconTile icon={icon} color={outcome.skipReason ? 'labelSecondary' : color} />}
            title={outcome.rule.name}
            detail={explainRuleOutcome(outcome, t)}
          />
        );
      })}
      {ruleOutcomes.length === 0 && (
        <ListRow
          accessible
          leading={<IconTile icon={SlidersHorizontal} color="labelSecondary" />}
          title={t('rules.noneTitle')}
          detail={t('rules.none')}
        />
      )}
      <ExplanationActions notification={notification} onClose={onClose} />
    </Sheet>
  );
}
