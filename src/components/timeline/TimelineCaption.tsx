import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { InsetCard } from '../ui/InsetCard';
import { Label } from '../ui/Label';
import { SectionCaption } from '../ui/SectionCaption';
import { SkeletonRows } from '../ui/SkeletonRows';

interface TimelineCaptionProps {
  isLoading: boolean;
  isEmpty: boolean;
}

/** The heading of the timeline, with its loading and empty states. */
export function TimelineCaption({ isLoading, isEmpty }: TimelineCaptionProps): ReactElement {
  const { t } = useTranslation('conversation');
  return (
    <>
      <SectionCaption title={t('title')} />
      {isLoading && (
        <View accessible role="progressbar" aria-label={t('loading')}>
          <SkeletonRows rowCount={3} />
        </View>
      )}
      {!isLoading && isEmpty && (
        <InsetCard style={styles.emptyCard}>
          <Label color="labelSecondary" isCentered>
            {t('noComments')}
          </Label>
        </InsetCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  emptyCard: { padding: space[24] },
});
