import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../ui/IconTile';
import { InsetCard } from '../ui/InsetCard';
import { ListRow } from '../ui/ListRow';
import { DisconnectSheet } from './DisconnectSheet';

export function DisconnectGroup(): ReactElement {
  const { t } = useTranslation('account');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <InsetCard>
        <ListRow
          leading={<IconTile icon={Trash} color="red" />}
          title={t('disconnect.action')}
          titleColor="red"
          onPress={() => setIsConfirming(true)}
        />
      </InsetCard>
      {isConfirming && <DisconnectSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}
