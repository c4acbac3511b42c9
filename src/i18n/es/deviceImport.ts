import type { deviceImport as english } from '../en/deviceImport';

export const deviceImport: typeof english = {
  title: 'Importar dispositivos',
  subtitle: 'Elige a qué quieres apuntar',
  roomSubtitle: 'En {{roomName}}',
  refresh: 'Actualizar',
  added: 'Añadido',
  addedLabel: '{{name}}, ya añadido',
  selectByArea: 'Seleccionar por área',
  allAreas: 'Todas las áreas',
  createRooms: 'Crear habitaciones por área',
  selectDevices: 'Selecciona dispositivos',
  import_one: 'Importar {{count, number}} dispositivo',
  import_other: 'Importar {{count, number}} dispositivos',
};
