import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import type { RuleMatch } from '../../triage/ruleEffects/findRuleMatches';
import { formatSubjectReference, getSenderName, getTitle } from '../inbox/describeNotification';
import { getSubjectAppearance } from '../subjectAppearance';
import { IconTile } from '../ui/IconTile';
import { Label } from '../ui/Label';

export function RuleMatchRow({ notification, skipReason }: RuleMatch): ReactElement {
  const { t } = useTranslation('rules');
  const { t: translateInbox } = useTranslation('inbox');
  return (
    <View accessible role="listitem" style={styles.row}>
      <IconTile {...getSubjectAppearance(notification, notification.details?.state)} />
      <View style={styles.text}>
        <Label variant="footnote" color="labelSecondary" numberOfLines={1}>
          {formatSubjectReference(notification)} · {getSenderName(notification, translateInbox)}
        </Label>
        <Label weight="semibold" numberOfLines={2}>
          {getTitle(notification, translateInbox)}
        </Label>
        {skipReason && (
          <Label variant="footnote" color="orange">
            {t(`test.skipReasons.${skipReason}`)}
          </Label>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space[12] },
  text: { flex: 1 },
});
