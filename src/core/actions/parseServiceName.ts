import { serviceNameSchema } from '../model/actionMapping';
import type { Result } from '../result';

export type ServiceNameErrorCode = 'service_empty' | 'service_malformed';

/** The key that precedes a service copied from Home Assistant's YAML. */
const YAML_KEY_PATTERN = /^(- *)?(action|service) *:/;

/**
 * Parses a typed or pasted `<domain>.<service>`. Phone keyboards capitalize both words and add a
 * space after the dot.
 */
export function parseServiceName(input: string): Result<{ service: string }, ServiceNameErrorCode> {
  const service = input
    .toLowerCase()
    .replace(/["'“”‘’`\u200b]/g, '')
    .trim()
    .replace(YAML_KEY_PATTERN, '')
    .split('.')
    .map((part) => part.trim())
    .join('.');
  if (service === '') return { ok: false, errorCode: 'service_empty' };
  if (!serviceNameSchema.safeParse(service).success) {
    return { ok: false, errorCode: 'service_malformed' };
  }
  return { ok: true, service };
}
