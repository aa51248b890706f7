import Info from 'lucide-react-native/icons/info';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AlertKind } from '../../markdown/nodes';
import { space, usePalette } from '../../theme';
import { Icon, type IconAppearance } from '../ui/Icon';
import { Label } from '../ui/Label';

const ALERT_APPEARANCE: Record<AlertKind, IconAppearance> = {
  note: { icon: Info, color: 'blue' },
  tip: { icon: Lightbulb, color: 'green' },
  important: { icon: MessageSquareWarning, color: 'purple' },
  warning: { icon: TriangleAlert, color: 'orange' },
  caution: { icon: OctagonAlert, color: 'red' },
};

interface QuoteProps {
  /** Makes the quote an alert, with a color and a title. */
  alertKind?: AlertKind;
  children: ReactNode;
}

export function Quote({ alertKind, children }: QuoteProps): ReactElement {
  const palette = usePalette();
  const borderColor = palette[alertKind ? ALERT_APPEARANCE[alertKind].color : 'switchTrack'];
  return (
    <View style={[styles.quote, { borderColor }]}>
      {alertKind && <AlertTitle kind={alertKind} />}
      {children}
    </View>
  );
}

function AlertTitle({ kind }: { kind: AlertKind }): ReactElement {
  const { t } = useTranslation('markdown');
  const { icon, color } = ALERT_APPEARANCE[kind];
  return (
    <View style={styles.title}>
      <Icon icon={icon} color={color} size={16} />
      <Label color={color} weight="semibold">
        {t(`alerts.${kind}`)}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { gap: space[8], paddingLeft: space[12], borderLeftWidth: 3 },
  title: { flexDirection: 'row', alignItems: 'center', gap: space[8] },
});
