import type { backup as english } from '../en/backup';

export const backup: typeof english = {
  title: 'Copia de seguridad',
  onThisPhone: 'En este teléfono',
  save: {
    heading: 'Haz una copia de tu casa',
    description:
      'Un solo archivo guarda tus habitaciones, posiciones, dispositivos, acciones y entrenamiento. Nunca incluye el token del hub.',
    action: 'Guardar una copia',
    failed: 'No se pudo compartir el archivo. Libera espacio en el teléfono y vuelve a intentarlo.',
  },
  restore: {
    heading: 'Restaura tu casa',
    chooseFile: 'Elegir una copia',
    description:
      'Recupera tus habitaciones, dispositivos y entrenamiento desde un archivo. Verás qué contiene antes de que cambie nada.',
    chooseAnotherFile: 'Elegir otro archivo',
    failedTitle: 'No se restauró nada',
    doneTitle: 'Copia restaurada',
    doneMessage: 'Tu reloj la recibirá en la próxima sincronización.',
    goToRooms: 'Ir a Habitaciones',
  },
  preview: {
    title: '¿Restaurar esta copia?',
    createdAt: 'Guardada el {{date}}, {{time}}',
    unassigned: 'Sin asignar',
    noDevices: 'Sin dispositivos',
    replaces:
      'Sustituye todas las habitaciones, dispositivos, acciones y gestos entrenados de este teléfono.',
    fromDemo:
      'Esta copia se hizo en modo demo, así que tendrás que volver a vincular sus dispositivos con tu hub.',
    intoDemo:
      'Estás en modo demo: estos dispositivos serán simulados hasta que salgas y los vuelvas a vincular.',
    confirm: 'Restaurar',
  },
  errors: {
    too_large: 'Este archivo ocupa más de {{maxMegabytes}} MB, el máximo de una copia de Tino.',
    unreadable: 'No se pudo abrir el archivo. Si está en la nube, descárgalo primero.',
    not_a_backup:
      'Este archivo no es una copia de Tino. Busca uno cuyo nombre empiece por «tino-backup».',
    wrong_encoding:
      'Esta copia se guardó con otra codificación de texto. Vuelve a guardarla como UTF-8.',
    invalid_json:
      'Esta copia está incompleta o no es un JSON válido. Si la editaste, busca una coma de más o un comentario.',
    invalid_field: 'En esta copia, «{{field}}» falta o no es válido. Prueba con otra.',
    newer_version:
      'Esta copia es de una versión más reciente de Tino. Actualiza la app y vuelve a intentarlo.',
    too_many_records:
      'Esta copia tiene más de {{maxRoomCount}} habitaciones o {{maxDeviceCount}} dispositivos.',
  },
  records: {
    rooms: 'La habitación {{number}}',
    positions: 'La posición {{number}}',
    devices: 'El dispositivo {{number}}',
    mappings: 'La acción {{number}}',
    profiles: 'El gesto entrenado {{number}}',
  },
  recordErrors: {
    invalid_value:
      '{{record}} del archivo tiene un valor que falta o no es válido. Revisa «{{field}}».',
    duplicate: '{{record}} del archivo ya aparece antes. Revisa «{{field}}».',
    missing_reference:
      '{{record}} del archivo menciona una habitación o un dispositivo que no está. Revisa «{{field}}».',
    too_many_positions:
      '{{record}} del archivo supera el máximo de su habitación. Revisa «{{field}}».',
  },
};
