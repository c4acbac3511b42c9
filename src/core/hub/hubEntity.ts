export interface HubEntity {
  entityId: string;
  /** `friendly_name`, or a name derived from entityId. It can be longer than a Device name. */
  name: string;
  state: string;
  /** The hub's attributes under their wire names, such as `supported_features`. */
  attributes: Record<string, unknown>;
}

export interface HubArea {
  areaId: string;
  name: string;
  entityIds: string[];
  /** The entityIds that the hub hides, or marks as configuration or diagnostics. */
  secondaryEntityIds?: string[];
}
