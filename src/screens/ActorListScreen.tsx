import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { partition, xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ACTOR_LIST_APPEARANCE } from '../components/settings/actorListAppearance';
import { AddLoginsForm } from '../components/settings/AddLoginsForm';
import { LoginGroup } from '../components/settings/LoginGroup';
import { RestoreDefaultsButton } from '../components/settings/RestoreDefaultsButton';
import { Label } from '../components/ui/Label';
import { NavigationBar } from '../components/ui/NavigationBar';
import { ScreenLayout } from '../components/ui/ScreenLayout';
import { ScrollContent } from '../components/ui/ScrollContent';
import { StatusPanel } from '../components/ui/StatusPanel';
import { useAppSelector } from '../hooks/storeHooks';
import type { RouteParams } from '../navigation/routes';
import { space } from '../theme';
import { DEFAULT_ACTOR_LISTS } from '../triage/actors/defaultActorLists';

export function ActorListScreen({
  route,
}: NativeStackScreenProps<RouteParams, 'ActorList'>): ReactElement {
  const { kind } = route.params;
  const { t } = useTranslation('settings', { keyPrefix: 'actorList' });
  const logins = useAppSelector(state => state.actorLists[kind]);
  const [defaultLogins, customLogins] = partition(logins, login =>
    DEFAULT_ACTOR_LISTS[kind].includes(login),
  );
  const isModified = xor(logins, DEFAULT_ACTOR_LISTS[kind]).length > 0;
  return (
    <ScreenLayout>
      <NavigationBar title={t(`${kind}.title`)} />
      <ScrollContent>
        <Label variant="footnote" color="labelSecondary" style={styles.description}>
          {t(`${kind}.description`)}
        </Label>
        <AddLoginsForm kind={kind} />
        <LoginGroup kind={kind} title={t('customLogins')} logins={customLogins} />
        <LoginGroup kind={kind} title={t('defaultLogins')} logins={defaultLogins} />
        {logins.length === 0 && (
          <StatusPanel
            {...ACTOR_LIST_APPEARANCE[kind]}
            title={t(`${kind}.emptyTitle`)}
            message={t(`${kind}.emptyMessage`)}
          />
        )}
        {isModified && (
          <View style={styles.restore}>
            <RestoreDefaultsButton kind={kind} />
          </View>
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  description: { marginBottom: space[12] },
  restore: { marginTop: space[24] },
});
