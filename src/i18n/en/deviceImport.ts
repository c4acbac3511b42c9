export const deviceImport = {
  title: 'Import devices',
  subtitle: 'Choose what you want to point at',
  roomSubtitle: 'Into {{roomName}}',
  refresh: 'Refresh',
  added: 'Added',
  addedLabel: '{{name}}, already added',
  selectByArea: 'Select by area',
  allAreas: 'All areas',
  createRooms: 'Create rooms from areas',
  selectDevices: 'Select devices',
  import_one: 'Import {{count, number}} device',
  import_other: 'Import {{count, number}} devices',
};
