import type { MappingData } from '../model/actionMapping';
import type { TemperatureUnit } from '../model/hubConnection';
import type { HubArea, HubEntity } from './hubEntity';

export const HUB_TIMEOUT_MS = 5_000;

export type HubErrorCode =
  | 'unreachable'
  | 'unauthorized'
  | 'forbidden'
  | 'bad_request'
  | 'not_found'
  | 'redirected'
  | 'bad_gateway'
  | 'server_error'
  | 'unexpected_response'
  | 'too_many_entities';

export interface HubFailure {
  ok: false;
  errorCode: HubErrorCode;
  /** The reason that the hub gave, if any. It never contains the token. */
  detail?: string;
}

export type HubResult<Value extends object = object> = ({ ok: true } & Value) | HubFailure;

export interface HubCredentials {
  baseUrl: string;
  token: string;
}

export interface HubRequestOptions {
  /** Limits the whole request, response body included. The default is HUB_TIMEOUT_MS. */
  timeoutMs?: number;
}

export interface ServiceCall {
  /** `<domain>.<service>`, such as `light.toggle`. */
  service: string;
  entityId: string;
  data: MappingData;
}

/** No method retries or rejects: each expected failure resolves to a HubFailure. */
export interface HubClient {
  getStatus(options?: HubRequestOptions): Promise<HubResult>;
  getTemperatureUnit(): Promise<HubResult<{ temperatureUnit: TemperatureUnit }>>;
  listEntities(): Promise<HubResult<{ entities: HubEntity[] }>>;
  listAreas(): Promise<HubResult<{ areas: HubArea[] }>>;
  /** entity is null when the hub does not have entityId. */
  getEntityState(
    entityId: string,
    options?: HubRequestOptions,
  ): Promise<HubResult<{ entity: HubEntity | null }>>;
  callService(
    call: ServiceCall,
    options?: HubRequestOptions,
  ): Promise<HubResult<{ changedEntities: HubEntity[] }>>;
}
