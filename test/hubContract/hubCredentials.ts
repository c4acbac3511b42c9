import type { HubCredentials } from '../../src/core/hub/hubClient';
import { parseHubUrl } from '../../src/core/hub/parseHubUrl';

export function readHubCredentials(): HubCredentials {
  const token = process.env.HUB_TOKEN;
  const parsedUrl = parseHubUrl(process.env.HUB_URL ?? '');
  if (!parsedUrl.ok || !token) {
    throw new Error(
      "Set HUB_URL and HUB_TOKEN to a Home Assistant demo instance and an administrator's token, " +
        'or run .ci/test-home-assistant, which starts one.',
    );
  }
  return { baseUrl: parsedUrl.baseUrl, token };
}
