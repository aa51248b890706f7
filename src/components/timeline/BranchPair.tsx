import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsFontLarge } from '../../hooks/useIsFontLarge';
import { cornerRadius, space, usePalette } from '../../theme';
import type { PullRequestChanges } from '../../types/conversation';
import { Icon } from '../ui/Icon';
import { Label } from '../ui/Label';

export function BranchPair({ changes }: { changes: PullRequestChanges }): ReactElement {
  const { t } = useTranslation('conversation');
  const isFontLarge = useIsFontLarge();
  const { headBranch, baseBranch } = changes;
  return (
    <View
      accessible
      aria-label={t('branches', { headBranch, baseBranch })}
      style={[styles.pair, isFontLarge && styles.fullWidth]}
    >
      <BranchName name={headBranch} />
      <Icon icon={ArrowRight} size={14} />
      <BranchName name={baseBranch} />
    </View>
  );
}

function BranchName({ name }: { name: string }): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.branch, { backgroundColor: palette.controlBackground }]}>
      <Label variant="code" color="labelSecondary" numberOfLines={1} ellipsizeMode="middle">
        {name}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  fullWidth: { minWidth: '100%' },
  branch: {
    flexShrink: 1,
    maxWidth: '65%',
    paddingHorizontal: space[8],
    paddingVertical: 2,
    borderRadius: cornerRadius.control,
  },
});
