import type { rooms as english } from '../en/rooms';

export const rooms: typeof english = {
  title: 'Habitaciones',
  roomCount_one: '{{count, number}} habitación',
  roomCount_other: '{{count, number}} habitaciones',
  deviceCount_zero: 'Sin dispositivos',
  deviceCount_one: '{{count, number}} dispositivo',
  deviceCount_other: '{{count, number}} dispositivos',
  missingDirectionCount_one: '{{count, number}} sin dirección',
  missingDirectionCount_other: '{{count, number}} sin dirección',
  addRoom: 'Añadir habitación',
  importDevices: 'Importar dispositivos',
  empty: {
    title: 'Aún no hay habitaciones',
    message: 'Añade una habitación y enséñale a Tino dónde está cada dispositivo.',
    loadSampleHome: 'Cargar una casa de ejemplo',
  },
  demoLive: {
    title: 'Pruébalo sin reloj',
    caption: 'Apunta y haz gestos en esta pantalla',
  },
  delete: {
    label: 'Eliminar habitación',
    title: '¿Eliminar {{name}}?',
    message_zero: 'Esta habitación no tiene dispositivos.',
    message_one: 'Su dispositivo conserva sus acciones y queda sin asignar.',
    message_other:
      'Sus {{count, number}} dispositivos conservan sus acciones y quedan sin asignar.',
  },
  nameErrors: {
    name_empty: 'Escribe un nombre.',
    name_too_long: 'Usa {{maxLength}} caracteres como máximo.',
  },
  invalidField: 'No se ha guardado. Revisa «{{field}}».',
  saveFirst: {
    title: '¿Guardar antes los cambios?',
    message: 'La siguiente pantalla usa lo que está guardado.',
    confirm: 'Guardar y continuar',
  },
  unassigned: {
    title: 'Sin asignar',
    summary_one: '{{count, number}} dispositivo sin habitación',
    summary_other: '{{count, number}} dispositivos sin habitación',
    assign: 'Asignar',
    assignDevice: 'Asignar {{name}} a una habitación',
    needsRoom: 'Añade una habitación y asígnale estos dispositivos.',
    empty: {
      title: 'Todo está en su habitación',
      message: 'Los dispositivos que importes sin habitación aparecerán aquí.',
      action: 'Volver a Habitaciones',
    },
  },
  editor: {
    newTitle: 'Nueva habitación',
    namePlaceholder: 'Por ejemplo, Salón',
    devices: 'Dispositivos',
    noDevices: {
      title: 'Aún no hay dispositivos',
      message: 'Añade las lámparas, pantallas y demás cosas a las que quieras apuntar.',
    },
  },
  addDevices: {
    label: 'Añadir dispositivos',
    importCaption: 'Elige varios de la lista',
    createCaption: 'Configura uno a mano',
    confirm_zero: 'Elige dispositivos',
    confirm_one: 'Añadir {{count, number}} dispositivo',
    confirm_other: 'Añadir {{count, number}} dispositivos',
  },
  reference: {
    title: 'Alineación',
    heading: 'Rumbo de referencia',
    description:
      'El rumbo de algo que no se mueve. Si la brújula se desvía, Realinear lo vuelve a medir desde el reloj.',
    landmark: 'Referencia: {{name}}',
    captureLabel: 'Referencia',
  },
  positions: {
    label: 'Posición',
    defaultName: 'Principal',
    add: 'Añadir posición',
    addCaption: 'Apunta también desde otro sitio, como el sofá',
    namePlaceholder: 'Por ejemplo, Sofá',
    nameHint: 'Tiene sus propias direcciones, con los mismos dispositivos y acciones.',
    title: 'Otras posiciones',
    rename: 'Renombrar {{name}}',
    delete: 'Eliminar {{name}}',
    confirmDelete: 'Eliminar posición',
    deleteMessage: 'Se eliminan sus direcciones. Los dispositivos y las acciones se conservan.',
  },
};
