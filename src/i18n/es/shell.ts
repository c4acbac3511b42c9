import type { shell as english } from '../en/shell';

export const shell: typeof english = {
  tabs: {
    index: 'Habitaciones',
    training: 'Entrenamiento',
    activity: 'Actividad',
    settings: 'Ajustes',
  },
  unsavedChanges: {
    title: '¿Descartar los cambios?',
    message: 'Tus cambios no se han guardado.',
    discard: 'Descartar',
    keepEditing: 'Seguir editando',
  },
  notFound: {
    goToRooms: 'Ir a Habitaciones',
    route: {
      title: 'No hay nada en esta dirección',
      message: 'Ese enlace no lleva a ninguna pantalla de Tino.',
    },
    room: {
      title: 'Esta habitación se eliminó',
      message: 'Los dispositivos que tenía están ahora en «Sin asignar».',
    },
    device: {
      title: 'Este dispositivo se eliminó',
      message: 'Puedes volver a importarlo desde tu hub.',
    },
  },
  crash: {
    title: 'Algo salió mal',
    message: 'Tino no pudo mostrar esta pantalla. Todo lo que guardaste sigue ahí.',
    details: 'Detalles',
  },
  storage: {
    corrupt: {
      title: 'Hay datos ilegibles',
      message:
        'Tino no los ha modificado. Puedes seguir sin ellos y restaurar una copia de seguridad, si tienes una.',
    },
    newer: {
      title: 'Actualiza Tino para continuar',
      message:
        'Tus datos se guardaron con una versión más reciente. Están intactos y se abrirán al actualizar.',
    },
    archive: {
      label: 'Continuar sin ellos',
      title: '¿Continuar sin estos datos?',
      message:
        'Tino guarda una copia de lo que no puede leer y empieza esa parte de cero. Si tu reloj tiene tus habitaciones, las recupera de él.',
    },
  },
  writeFailure: {
    title: 'No se pudo completar',
    message:
      'Tino no pudo escribir en el almacenamiento del teléfono. Libera espacio e inténtalo de nuevo.',
  },
  pendingWipe: {
    title: 'El reloj aún tiene datos',
    message: 'Se borrarán la próxima vez que se conecte a este teléfono.',
  },
};
