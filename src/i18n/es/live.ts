import type { live as english } from '../en/live';

export const live: typeof english = {
  noDevice: 'Sin dispositivo',
  pointHint: 'Apunta a un dispositivo',
  chooseHint: 'Elige un dispositivo',
  engagedHint: 'Chasquea o toca',
  noActionsHint: 'Aún sin acciones',
  tapOnly: 'Solo toque',
  emptyRoom: 'Habitación vacía',
  emptyRoomHint: 'Añade dispositivos en el teléfono',
  noDirections: 'Sin direcciones',
  noDirectionsHint: 'Fíjalas en el teléfono',
  sending: 'Enviando…',
  noAction: 'Sin acción',
  holdToConfirm: 'Mantén para confirmar',
  devices: 'Dispositivos',
  previousDevice: 'Dispositivo anterior: {{name}}',
  roomButton: '{{room}}, {{route}}. Cambiar de habitación',
  routes: {
    direct: 'conexión directa',
    relay: 'conexión a través del teléfono',
    demo: 'demo',
    offline: 'sin conexión',
  },
  demo: {
    title: 'Pruébalo sin reloj',
    subtitle: 'Esto es lo que muestra el reloj',
    dragHint: 'Arrastra hacia un lado o elige un dispositivo abajo',
    rooms: 'Habitaciones',
    devices: 'Apuntar a',
    needsDirection: 'Necesita una dirección',
    noRooms: {
      title: 'Aún no hay a qué apuntar',
      message:
        'Carga una casa de ejemplo, o añade una habitación y da una dirección a sus dispositivos.',
      action: 'Cargar una casa de ejemplo',
    },
    demoOff: {
      title: 'El modo demo está desactivado',
      message: 'Actívalo en Ajustes para probar Tino con dispositivos simulados.',
    },
  },
};
