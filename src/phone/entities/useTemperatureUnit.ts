import { DEMO_TEMPERATURE_UNIT } from '../../core/demo/demoTemperatureUnit';
import type { TemperatureUnit } from '../../core/model/hubConnection';
import { useIsDemo } from '../common/useIsDemo';
import { useHubStore } from '../runtime/PhoneRuntimeContext';

/** Returns the unit of the temperatures in entity attributes. */
export function useTemperatureUnit(): TemperatureUnit {
  const hubUnit = useHubStore(({ connection }) => connection?.temperatureUnit);
  const isDemo = useIsDemo();
  return hubUnit && !isDemo ? hubUnit : DEMO_TEMPERATURE_UNIT;
}
