import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch } from '../../hooks/storeHooks';
import { quoteString } from '../../rules/quoteString';
import { reclassifyActor } from '../../store/settings/actorListThunks';
import { space } from '../../theme';
import type { Notification } from '../../types/notification';
import { getSenderName } from '../inbox/describeNotification';
import { LANE_APPEARANCE } from '../laneAppearance';
import { PillButton } from '../ui/PillButton';

const LIST_ICONS = [
  { kind: 'ai', icon: LANE_APPEARANCE.ai.icon },
  { kind: 'bot', icon: LANE_APPEARANCE.bots.icon },
] as const;

interface ExplanationActionsProps {
  notification: Notification;
  onClose(): void;
}

export function ExplanationActions({
  notification,
  onClose,
}: ExplanationActionsProps): ReactElement {
  const { t } = useTranslation(['inbox', 'explanation']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { actorKind, actorLogin, repo, subjectType } = notification;

  function openRuleEditor(): void {
    const senderCondition =
      actorLogin === null ? `type == ${subjectType}` : `actor == ${quoteString(actorLogin)}`;
    onClose();
    navigation.navigate('RuleEditor', {
      draft: {
        name: t('explanation:ruleName', { sender: getSenderName(notification, t), repo }),
        expression: `${senderCondition} and repo == ${quoteString(repo)}`,
      },
    });
  }

  return (
    <View style={styles.buttons}>
      {actorLogin !== null &&
        LIST_ICONS.filter(({ kind }) => kind !== actorKind).map(({ kind, icon }) => (
          <PillButton
            key={kind}
            variant="secondary"
            icon={icon}
            label={t(`explanation:treatAs.${kind}`)}
            onPress={() => {
              onClose();
              void dispatch(reclassifyActor(actorLogin, kind));
            }}
          />
        ))}
      <PillButton icon={Plus} label={t('explanation:createRule')} onPress={openRuleEditor} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: space[8], paddingHorizontal: space[16], paddingTop: space[12] },
});
