import type { HubCredentials } from '../../src/core/hub/hubClient';
import { parseHubUrl } from '../../src/core/hub/parseHubUrl';

export function readHubCredentials(): HubCredentials {
  const { HUB_URL = '', HUB_TOKEN } = process.env;
  const parsedUrl = parseHubUrl(HUB_URL);
  if (!parsedUrl.ok || !HUB_TOKEN) {
    throw new Error(
      "Set HUB_URL and HUB_TOKEN to a Home Assistant demo instance and an administrator's token, " +
        'or run .ci/test-home-assistant, which starts one.',
    );
  }
  return { baseUrl: parsedUrl.baseUrl, token: HUB_TOKEN };
}
