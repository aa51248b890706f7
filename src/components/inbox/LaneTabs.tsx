import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useIsFontLarge } from '../../hooks/useIsFontLarge';
import { selectNotificationsByLane, selectUnreadCounts } from '../../store/inbox/inboxSelectors';
import { viewChanged } from '../../store/inbox/inboxViewSlice';
import { BAR_FONT_SCALE_LIMIT, cornerRadius, space, usePalette } from '../../theme';
import { LANES, type Lane } from '../../types/actor';
import { LANE_APPEARANCE } from '../laneAppearance';
import { Icon } from '../ui/Icon';
import { Label } from '../ui/Label';
import { Touchable } from '../ui/Touchable';

const MAX_BADGE_COUNT = 999;
const TRACK_INSET = 2;

export function LaneTabs(): ReactElement {
  const palette = usePalette();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: palette.controlBackground }]}>
      {LANES.map(lane => (
        <LaneTab key={lane} lane={lane} />
      ))}
    </View>
  );
}

function LaneTab({ lane }: { lane: Lane }): ReactElement {
  const { t } = useTranslation(['inbox', 'common']);
  const dispatch = useAppDispatch();
  const isFontLarge = useIsFontLarge();
  const palette = usePalette();
  const isSelected = useAppSelector(state => state.inboxView.lane === lane);
  // Outside the plain Active list, the badge shows which lanes have the items that the user asked for.
  const countsUnread = useAppSelector(
    state => state.inboxView.filter === 'active' && state.inboxView.search === null,
  );
  const count = useAppSelector(state =>
    countsUnread ? selectUnreadCounts(state)[lane] : selectNotificationsByLane(state)[lane].length,
  );
  const hasBadge = useAppSelector(state => count > 0 || state.inboxView.search !== null);
  const laneName = t(`common:lanes.${lane}`);
  const color = isSelected ? LANE_APPEARANCE[lane].color : 'labelSecondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={
        hasBadge
          ? t(countsUnread ? 'laneUnread' : 'laneItems', { lane: laneName, count })
          : laneName
      }
      hitSlop={TRACK_INSET}
      onPress={() => dispatch(viewChanged({ lane }))}
      style={[styles.segment, isSelected && { backgroundColor: palette.raisedBackground }]}
    >
      {!isFontLarge && <Icon icon={LANE_APPEARANCE[lane].icon} color={color} size={15} />}
      <Label
        variant="footnote"
        color={color}
        weight="semibold"
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
        style={styles.name}
      >
        {laneName}
      </Label>
      {hasBadge && (
        <View style={[styles.badge, { backgroundColor: palette[color] }]}>
          <Label
            variant="caption"
            color="labelOnAccent"
            maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          >
            {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
          </Label>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: TRACK_INSET,
    borderRadius: cornerRadius.control + TRACK_INSET,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '28%',
    height: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: space[4],
    borderRadius: cornerRadius.control,
  },
  name: { flexShrink: 1 },
  badge: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: cornerRadius.pill,
  },
});
