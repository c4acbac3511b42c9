import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import type { WatchReport } from '../../core/link/watchReport';
import { MIN_RELIABLE_SAMPLE_RATE_HZ } from '../../core/training/trainingPlan';

export function WatchNotices({ report }: { report: WatchReport }): ReactElement {
  const { t } = useTranslation();
  const { sampleRateHz, hasUnreadableData } = report;
  const isSampleRateLow = sampleRateHz !== null && sampleRateHz < MIN_RELIABLE_SAMPLE_RATE_HZ;

  return (
    <>
      {hasUnreadableData && <Notice tone="warning" message={t('watchLink.unreadableData')} />}
      {isSampleRateLow && <Notice tone="warning" message={t('watchLink.lowSampleRate')} />}
    </>
  );
}
