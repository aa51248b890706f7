import { at } from 'es-toolkit';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { paragraphs } from '../../licenses/catalog.json';
import { space } from '../../theme';
import type { LicensedPackage } from '../../types/licenses';
import { Icon } from '../ui/Icon';
import { InsetCard } from '../ui/InsetCard';
import { Label } from '../ui/Label';
import { ListRow } from '../ui/ListRow';

interface LicenseRowProps {
  licensedPackage: LicensedPackage;
  isExpanded: boolean;
  onToggle(): void;
}

export function LicenseRow({
  licensedPackage,
  isExpanded,
  onToggle,
}: LicenseRowProps): ReactElement {
  const { t } = useTranslation('settings');
  const { name, version, license, paragraphIndexes } = licensedPackage;
  return (
    <InsetCard style={styles.card}>
      <ListRow
        title={name}
        detail={t('licenses.summary', { version, license })}
        aria-expanded={isExpanded}
        trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} />}
        onPress={onToggle}
      />
      {isExpanded && (
        <View style={styles.licenseText}>
          {at(paragraphs, paragraphIndexes).map((paragraph, index) => (
            <Label key={index} variant="footnote" color="labelSecondary">
              {paragraph}
            </Label>
          ))}
        </View>
      )}
    </InsetCard>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: space[8] },
  licenseText: { gap: space[8], padding: space[16] },
});
