import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';

interface OverheadOfferProps {
  deviceName: string;
  onAccept: () => void;
}

export function OverheadOffer({ deviceName, onAccept }: OverheadOfferProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      icon="arrow-up-circle-outline"
      title={t('devices.overhead.offerTitle', { name: deviceName })}
      message={t('devices.overhead.offerMessage')}
      action={{ label: t('devices.overhead.accept'), onPress: onAccept }}
    />
  );
}
