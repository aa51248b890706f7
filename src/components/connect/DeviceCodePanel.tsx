import Copy from 'lucide-react-native/icons/copy';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useServices } from '../../hooks/useServices';
import { formatCountdown } from '../../i18n/formatTime';
import type { DeviceCode } from '../../services/github/auth/deviceFlow';
import { space } from '../../theme';
import { Chip } from '../ui/Chip';
import { InsetCard } from '../ui/InsetCard';
import { Label } from '../ui/Label';
import { PillButton } from '../ui/PillButton';
import { ProgressLine } from '../ui/ProgressLine';

export function DeviceCodePanel({ code }: { code: DeviceCode }): ReactElement {
  const { t } = useTranslation('connect');
  const { clipboard } = useServices();
  const openLink = useOpenLink();
  const isOnline = useIsOnline();
  const now = useCurrentTime(1000);

  function copyCodeAndOpenPage(): void {
    clipboard.copyText(code.userCode);
    openLink(code.verificationUrl);
  }

  return (
    <>
      <View style={styles.instructions}>
        <Label role="heading" variant="title" isCentered>
          {t('enterCode')}
        </Label>
        <Label color="labelSecondary" isCentered selectable style={styles.address}>
          {code.verificationUrl.replace(/^https?:\/\//, '')}
        </Label>
        <InsetCard style={styles.codeCard}>
          <Label
            variant="code"
            isCentered
            selectable
            allowFontScaling={false}
            aria-label={t('codeLabel', { characters: Array.from(code.userCode).join(' ') })}
            style={styles.code}
          >
            {code.userCode}
          </Label>
        </InsetCard>
        <Chip
          icon={Timer}
          label={t('expiresIn', { countdown: formatCountdown(code.expiresAt - now) })}
        />
      </View>
      <ProgressLine message={t(isOnline ? 'waiting' : 'waitingOffline')} />
      <PillButton icon={Copy} label={t('copyAndOpen')} onPress={copyCodeAndOpenPage} />
    </>
  );
}

const styles = StyleSheet.create({
  instructions: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space[8],
    paddingBottom: space[24],
  },
  address: { alignSelf: 'stretch' },
  codeCard: {
    alignSelf: 'stretch',
    marginTop: space[20],
    marginBottom: space[8],
    paddingVertical: 32,
  },
  code: { fontSize: 40, lineHeight: 48, letterSpacing: 3 },
});
