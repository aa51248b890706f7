import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/storeHooks';
import type { ActorListKind } from '../../types/actor';
import { InsetCard } from '../ui/InsetCard';
import { SectionCaption } from '../ui/SectionCaption';
import { ACTOR_LIST_APPEARANCE } from './actorListAppearance';
import { DisclosureRow } from './DisclosureRow';

const LIST_KINDS: ActorListKind[] = ['ai', 'bot'];

export function LaneSettingsGroup(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const actorLists = useAppSelector(state => state.actorLists);
  return (
    <>
      <SectionCaption title={t('lanes')} />
      <InsetCard>
        {LIST_KINDS.map(kind => (
          <DisclosureRow
            key={kind}
            {...ACTOR_LIST_APPEARANCE[kind]}
            title={t(`actorList.${kind}.title`)}
            value={String(actorLists[kind].length)}
            onPress={() => navigation.navigate('ActorList', { kind })}
          />
        ))}
      </InsetCard>
    </>
  );
}
