import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useAppDispatch } from '../../hooks/storeHooks';
import { searchChanged } from '../../store/inbox/inboxViewSlice';
import { IconButton } from '../ui/IconButton';
import { Label } from '../ui/Label';
import { HeaderRow } from './HeaderRow';
import { StateFilterMenu } from './StateFilterMenu';

/** Below this width, the large title leaves too little room for the longest filter name. */
const LARGE_TITLE_MIN_WIDTH = 350;

export function InboxHeader(): ReactElement {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const titleVariant = useWindowDimensions().width < LARGE_TITLE_MIN_WIDTH ? 'title' : 'largeTitle';
  return (
    <HeaderRow
      actions={
        <>
          <IconButton
            icon={Search}
            label={t('search.open')}
            onPress={() => dispatch(searchChanged({}))}
          />
          <IconButton
            icon={SlidersHorizontal}
            label={t('rules')}
            onPress={() => navigation.navigate('Rules')}
          />
          <IconButton
            icon={Settings}
            label={t('settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <Label role="heading" variant={titleVariant} allowFontScaling={false}>
        {t('title')}
      </Label>
      <StateFilterMenu />
    </HeaderRow>
  );
}
