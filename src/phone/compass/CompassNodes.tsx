import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { PolarView } from '../../components/PolarView';
import type { Device } from '../../core/model/device';
import type { Zone } from '../../core/model/zone';
import { useTheme } from '../../theme/ThemeProvider';
import type { CompassLayout } from './compassLayout';
import type { ZoneDrag } from './zoneDrag';
import { ZoneHandle } from './ZoneHandle';
import { ZoneNumber } from './ZoneNumber';

const EDGE_HANDLES = ['start_edge', 'end_edge'] as const;

export interface CompassEditingProps {
  /** Makes the selected zone draggable. Called once, when the drag ends. */
  onZoneChange?: (deviceId: string, zone: Zone) => void;
  /** Makes the other nodes draggable too. Called when one is touched. */
  onSelectDevice?: (deviceId: string) => void;
}

interface CompassNodesProps extends CompassEditingProps {
  devices: readonly Device[];
  selectedDeviceId: string | null;
  layout: CompassLayout;
  drag: SharedValue<ZoneDrag | null>;
}

/** The numbered node of each zone, and the edge handles of the selected one. */
export function CompassNodes({
  devices,
  selectedDeviceId,
  layout,
  drag,
  onZoneChange,
  onSelectDevice,
}: CompassNodesProps): (ReactElement | null)[] {
  const { getZoneColor } = useTheme();
  const overheadDevices = devices.filter((device) => device.isOverhead);

  return devices.map((device, index) => {
    const zoneNumber = <ZoneNumber device={device} index={index} />;
    if (device.isOverhead) {
      const headingDeg = (360 * overheadDevices.indexOf(device)) / overheadDevices.length;
      return (
        <PolarView key={device.id} headingDeg={headingDeg} radius={layout.innerRadius}>
          {zoneNumber}
        </PolarView>
      );
    }
    if (device.bearingDeg === null) return null;

    const isSelected = device.id === selectedDeviceId;
    const isDraggable = onZoneChange && (isSelected || onSelectDevice);
    const borderColor = getZoneColor(device.colorIndex);
    const handleProps = {
      device,
      layout,
      drag,
      onTouch: () => onSelectDevice?.(device.id),
      onZoneChange: isDraggable ? (zone: Zone) => onZoneChange(device.id, zone) : undefined,
    };
    return (
      <View
        key={device.id}
        collapsable={false}
        pointerEvents="box-none"
        className="absolute inset-0 items-center justify-center"
        style={{ zIndex: isDraggable ? 1 : 0 }}
      >
        {isSelected &&
          isDraggable &&
          EDGE_HANDLES.map((handle) => (
            <ZoneHandle key={handle} handle={handle} {...handleProps}>
              <View
                className="h-4 w-4 rounded-full border-2 bg-background"
                style={{ borderColor }}
              />
            </ZoneHandle>
          ))}
        <ZoneHandle handle="node" {...handleProps}>
          {isSelected && (
            <View
              className="absolute h-8 w-8 rounded-full border-2 bg-background"
              style={{ borderColor }}
            />
          )}
          {zoneNumber}
        </ZoneHandle>
      </View>
    );
  });
}
