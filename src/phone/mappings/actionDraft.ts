import type { NumberParameter } from '../../core/actions/catalog/actionParameter';
import {
  parseMappingData,
  type MappingDataParseErrorCode,
} from '../../core/actions/parseMappingData';
import { parseServiceName, type ServiceNameErrorCode } from '../../core/actions/parseServiceName';
import type { MappingData, ServiceAction } from '../../core/model/actionMapping';

/** An action while it is edited. The typed controls and the text fields both write this text. */
export interface ActionDraft {
  serviceText: string;
  dataText: string;
}

export interface ParsedDraft {
  /** Null when either field has an error. */
  action: ServiceAction | null;
  serviceErrorCode: ServiceNameErrorCode | null;
  dataErrorCode: MappingDataParseErrorCode | null;
}

export const EMPTY_DRAFT: ActionDraft = { serviceText: '', dataText: '' };

export function createDraft({ service, data }: ServiceAction): ActionDraft {
  const hasData = Object.keys(data).length > 0;
  return { serviceText: service, dataText: hasData ? JSON.stringify(data, null, 2) : '' };
}

export function isSameDraft(first: ActionDraft, second: ActionDraft): boolean {
  return first.serviceText === second.serviceText && first.dataText === second.dataText;
}

export function parseDraft({ serviceText, dataText }: ActionDraft): ParsedDraft {
  const serviceResult = parseServiceName(serviceText);
  const dataResult = parseMappingData(dataText);
  return {
    action:
      serviceResult.ok && dataResult.ok
        ? { service: serviceResult.service, data: dataResult.data }
        : null,
    serviceErrorCode: serviceResult.ok ? null : serviceResult.errorCode,
    dataErrorCode: dataResult.ok ? null : dataResult.errorCode,
  };
}

/** Stores a displayed value in data. One end of a temperature range moves the other if they cross. */
export function setDisplayValue(
  data: MappingData,
  parameter: NumberParameter,
  displayValue: number,
): MappingData {
  const value = displayValue / parameter.displayFactor;
  const changedData = { ...data, [parameter.dataKey]: value };
  const isRangeInverted =
    Number(changedData.target_temp_low) > Number(changedData.target_temp_high);
  return isRangeInverted
    ? { ...data, target_temp_low: value, target_temp_high: value }
    : changedData;
}
