import type { ReactElement } from 'react';

import { summarizeEntity } from '../../src/core/actions/summarizeEntity';
import { isEntityActive } from '../../src/core/hub/entityAttributes';
import { createActionText } from '../../src/i18n/createActionText';
import { createFormatters } from '../../src/i18n/createFormatters';
import { createI18n } from '../../src/i18n/createI18n';
import { FAKE_HUB_TOKEN, type HubFault } from '../fakeHub/fakeHubSettings';
import { SelectField } from './fields';
import { setHubFault } from './setHubFault';
import { useFakeHubState } from './useFakeHubState';

const FAULT_LABELS: Record<HubFault, string> = {
  none: 'None',
  unauthorized: '401: token revoked',
  slow: 'Replies after 6 s',
  trickle: 'Reply trickles in',
  drop_before: 'Drops before applying',
  drop_after: 'Drops after applying',
  late_report: 'Device reports late',
  login_page: '200 with a login page',
  untrusted_proxy: '400: untrusted proxy',
  banned: '403: address banned',
  not_found: '404: not found',
  bad_gateway: '502: bad gateway',
  redirect: 'Redirects',
  no_websocket: 'No WebSocket',
};

const STATELESS_ENTITY_PATTERN = /^(scene|script|button|sensor|binary_sensor)\./;

const { t } = createI18n('en');
const { formatEntitySummary } = createActionText(t, createFormatters('en', t));

function CopyableValue({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <div className="field">
      <span>{label}</span>
      <code>{value}</code>
      <button aria-label={`Copy ${label}`} onClick={() => navigator.clipboard.writeText(value)}>
        Copy
      </button>
    </div>
  );
}

export function HubPanel({ hubUrl }: { hubUrl: string }): ReactElement {
  const hubState = useFakeHubState(hubUrl);
  const entities = hubState?.entities.filter(
    (entity) => !STATELESS_ENTITY_PATTERN.test(entity.entityId),
  );

  return (
    <section aria-label="Fake hub">
      <h2>Fake hub</h2>
      <CopyableValue label="Address" value={hubUrl} />
      <CopyableValue label="Token" value={FAKE_HUB_TOKEN} />
      <SelectField
        label="Fault"
        value={hubState?.fault ?? 'none'}
        optionLabels={FAULT_LABELS}
        onChange={(fault) => setHubFault(hubUrl, fault)}
      />
      {!entities && <p>Waiting for the fake hub…</p>}
      <ul className="entities">
        {entities?.map((entity) => (
          <li key={entity.entityId} data-active={isEntityActive(entity)}>
            {entity.name}
            <small>{formatEntitySummary(summarizeEntity(entity, '°C'))}</small>
          </li>
        ))}
      </ul>
    </section>
  );
}
