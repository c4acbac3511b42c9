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
    message: 'Lo que cambiaste aquí no se ha guardado.',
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
      message: 'Los dispositivos que tenía están ahora en Sin asignar.',
    },
    device: {
      title: 'Este dispositivo se eliminó',
      message: 'Puedes volver a importarlo desde tu hub.',
    },
  },
  crash: {
    title: 'Algo salió mal',
    message: 'Tino no pudo mostrar esta pantalla. Todo lo que guardaste sigue ahí.',
  },
};
