import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GitHubSettingsRow } from '../components/account/GitHubSettingsRow';
import { ButtonFooter } from '../components/ui/ButtonFooter';
import { CardFootnote } from '../components/ui/CardFootnote';
import { InsetCard } from '../components/ui/InsetCard';
import { LabeledInput } from '../components/ui/LabeledInput';
import { NavigationBar } from '../components/ui/NavigationBar';
import { PillButton } from '../components/ui/PillButton';
import { ScreenLayout } from '../components/ui/ScreenLayout';
import { ScrollContent } from '../components/ui/ScrollContent';
import { SectionCaption } from '../components/ui/SectionCaption';
import { usePersonalTokenForm } from '../hooks/usePersonalTokenForm';
import { space } from '../theme';

/** The field comes first, so that it and its error stay above the keyboard on a small phone. */
export function PersonalTokenScreen(): ReactElement {
  const { t } = useTranslation('connect', { keyPrefix: 'token' });
  const { input, failure, isSubmitting, changeInput, submitToken } = usePersonalTokenForm();
  return (
    <ScreenLayout>
      <NavigationBar title={t('title')} />
      <ScrollContent style={styles.content}>
        <View>
          <LabeledInput
            isCode
            secureTextEntry
            label={t('label')}
            placeholder={t('placeholder')}
            returnKeyType="go"
            value={input}
            errorMessage={failure ? t(`failures.${failure}`) : undefined}
            onChangeText={changeInput}
            onSubmitEditing={submitToken}
          />
          <CardFootnote text={t('storageNote')} />
        </View>
        <View>
          <SectionCaption title={t('create.caption')} />
          <InsetCard>
            <GitHubSettingsRow
              page="newToken"
              icon={KeyRound}
              color="green"
              title={t('create.title')}
              detail={t('create.detail')}
            />
          </InsetCard>
          <CardFootnote text={t('create.note')} />
        </View>
      </ScrollContent>
      <ButtonFooter>
        <PillButton label={t('submit')} isBusy={isSubmitting} onPress={submitToken} />
      </ButtonFooter>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: space[12], paddingTop: space[20] },
});
