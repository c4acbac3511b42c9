import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EditorScreen } from '../../components/EditorScreen';
import { navigateBack } from '../../components/navigateBack';
import { Notice } from '../../components/Notice';
import { SetupScreen } from '../../components/SetupScreen';
import { useIsDemo } from '../common/useIsDemo';
import { useUnsavedChangesGuard } from '../common/useUnsavedChangesGuard';
import { useHomeStore, useHubStore } from '../runtime/PhoneRuntimeContext';
import { HubFields } from './HubFields';
import { HubTestNotice } from './HubTestNotice';
import { SavedHubCard } from './SavedHubCard';
import { TokenSteps } from './TokenSteps';
import { useHubForm } from './useHubForm';

export function HubConnectionScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useHubForm();
  const devices = useHomeStore(({ home }) => home.devices);
  const isDemo = useIsDemo();
  const hasConnection = useHubStore(({ connection }) => connection !== null);
  // The first passed test saves a connection, which must not swap the frame around the form.
  const [isEditing] = useState(hasConnection);
  const { discardDialog } = useUnsavedChangesGuard(form.hasUnsavedChanges);

  function openNextScreen(): void {
    if (devices.some(({ entityId }) => entityId === null)) router.replace('/relink');
    else if (!isEditing) router.replace('/import?setup=true');
    else if (devices.length === 0) router.replace('/import');
    else navigateBack();
  }

  const footer = (
    <>
      <HubTestNotice testState={form.testState} />
      {form.testState.status === 'passed' ? (
        <Button size="large" label={t('common.continue')} onPress={openNextScreen} />
      ) : (
        <Button
          size="large"
          label={t('common.test')}
          isLoading={form.testState.status === 'testing'}
          onPress={form.testConnection}
        />
      )}
    </>
  );

  const content = (
    <>
      {isDemo && <Notice icon="flask-outline" message={t('hub.connection.demoNotice')} />}
      <HubFields form={form} />
      {form.testState.status !== 'passed' && <TokenSteps baseUrl={form.baseUrl} />}
      {discardDialog}
    </>
  );

  return isEditing ? (
    <EditorScreen title={t('hub.connection.editTitle')} footer={footer}>
      <SavedHubCard />
      {content}
    </EditorScreen>
  ) : (
    <SetupScreen
      stepNumber={1}
      stepCount={2}
      stepLabel={t('hub.connection.stepLabel')}
      title={t('hub.connection.title')}
      description={t('hub.connection.description')}
      footer={footer}
    >
      {content}
    </SetupScreen>
  );
}
