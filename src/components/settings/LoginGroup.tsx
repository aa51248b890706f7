import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch } from '../../hooks/storeHooks';
import { removeLogin } from '../../store/settings/actorListThunks';
import { space } from '../../theme';
import type { ActorListKind } from '../../types/actor';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { InsetCard } from '../ui/InsetCard';
import { Label } from '../ui/Label';
import { SectionCaption } from '../ui/SectionCaption';
import { ACTOR_LIST_APPEARANCE } from './actorListAppearance';

interface LoginGroupProps {
  kind: ActorListKind;
  title: string;
  logins: string[];
}

export function LoginGroup({ kind, title, logins }: LoginGroupProps): ReactElement | null {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  if (logins.length === 0) {
    return null;
  }
  return (
    <>
      <SectionCaption title={title} />
      <InsetCard>
        {logins.map(login => (
          <View key={login} style={styles.row}>
            <Icon {...ACTOR_LIST_APPEARANCE[kind]} />
            <Label style={styles.login}>{login}</Label>
            <IconButton
              icon={CircleMinus}
              label={t('actorList.remove', { login })}
              onPress={() => dispatch(removeLogin(kind, login))}
            />
          </View>
        ))}
      </InsetCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space[16],
    paddingRight: space[4],
  },
  login: { flex: 1, minWidth: 0, paddingLeft: space[12], paddingVertical: 14 },
});
