import type { devices as english } from '../en/devices';

export const devices: typeof english = {
  newTitle: 'Nuevo dispositivo',
  namePlaceholder: 'Por ejemplo, Lámpara de pie',
  nameHint: 'Tu reloj muestra este nombre.',
  untitled: 'Dispositivo',
  status: {
    needsDirection: 'Necesita una dirección',
    disabled: 'Desactivado',
    overhead: 'En el techo',
    noEntity: 'Sin entidad',
    noActions: 'Sin acciones',
    overlap: 'Se solapa {{overlap}} con {{name}}',
    tiltOverlap: 'Su inclinación se solapa con {{name}}',
    zone: '{{bearing}} · {{width}} de ancho',
  },
  zone: {
    enabled: 'Activo',
    bearing: 'Rumbo',
    width: 'Anchura',
    pitchMin: 'Inclinación mínima',
    pitchMax: 'Inclinación máxima',
    disabledHint: 'Desactivado: no responde al apuntar',
  },
  entity: {
    label: 'Entidad',
    choose: 'Elige qué controla este dispositivo',
    missing: '{{entityId}} no está en el hub',
    actionsReplaced: 'Ha cambiado el tipo de entidad: al guardar se restablecen sus acciones.',
  },
  room: {
    label: 'Habitación',
    choose: 'Elige una habitación',
    none: 'Sin habitación',
    noneHint: 'Sin habitación, el reloj no puede elegirlo',
  },
  overhead: {
    caption: 'Basta con apuntar hacia arriba',
    offerTitle: '¿{{name}} está en el techo?',
    offerMessage: 'La brújula no es fiable tan arriba. Tino puede guiarse solo por la inclinación.',
    accept: 'Usar solo la inclinación',
  },
  hold: {
    title: 'Mantener para confirmar',
    caption: 'Cada acción espera a que mantengas pulsada la pantalla del reloj',
    securityCaption: 'Abrir, desbloquear y desarmar siempre lo piden. Esto lo añade al resto.',
  },
  actions: {
    edit: 'Editar acciones',
    title: 'Acciones',
    caption: '{{mappingCount}} de {{triggerCount}} gestos asignados',
  },
  errors: {
    entity: 'Elige una entidad.',
    pitchBand: 'La inclinación mínima debe ser menor que la máxima.',
  },
  delete: {
    label: 'Eliminar dispositivo',
    title: '¿Eliminar {{name}}?',
    message: 'También se eliminan sus direcciones y acciones. En tu hub no cambia nada.',
  },
};
