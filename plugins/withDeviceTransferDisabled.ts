import type { ConfigPlugin } from 'expo/config-plugins';

import { setApplicationAttribute, withManifestTransform } from './manifestTransform';
import { withResourceFile } from './withResourceFile';

// MMKV is in the "file" domain and the encrypted token in "sharedpref".
const DATA_EXTRACTION_XML = `
<data-extraction-rules>
  <device-transfer>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="sharedpref" path="." />
  </device-transfer>
</data-extraction-rules>`;

/** From Android 12, `allowBackup: false` stops cloud backup but not device-to-device transfer. */
export const withDeviceTransferDisabled: ConfigPlugin = (config) => {
  const configWithResource = withResourceFile(config, {
    resourcePath: 'xml/data_extraction_rules.xml',
    xml: DATA_EXTRACTION_XML,
  });
  return withManifestTransform(configWithResource, (manifest) =>
    setApplicationAttribute(manifest, 'android:dataExtractionRules', '@xml/data_extraction_rules'),
  );
};
