import type { ConfigPlugin } from 'expo/config-plugins';

import { setApplicationAttribute, withManifestTransform } from './manifestTransform';
import { withResourceFile } from './withResourceFile';

// The hub's address is unknown at build time, so the rules cannot be limited to a domain.
const NETWORK_SECURITY_XML = `
<network-security-config>
  <base-config cleartextTrafficPermitted="true">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>`;

/** Allows http:// hubs and user-installed certificate authorities. Certificate checks stay on. */
export const withNetworkSecurity: ConfigPlugin = (config) => {
  const configWithResource = withResourceFile(config, {
    resourcePath: 'xml/network_security_config.xml',
    xml: NETWORK_SECURITY_XML,
  });
  return withManifestTransform(configWithResource, (manifest) =>
    setApplicationAttribute(
      manifest,
      'android:networkSecurityConfig',
      '@xml/network_security_config',
    ),
  );
};
