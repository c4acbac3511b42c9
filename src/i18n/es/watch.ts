import type { watch as english } from '../en/watch';

export const watch: typeof english = {
  notNow: 'Ahora no',
  notSetUp: { title: 'Sin configurar', hint: 'Abre Tino en el teléfono para empezar' },
  noRooms: { title: 'Aún no hay habitaciones', hint: 'Añade una en Tino desde el teléfono' },
  idle: { title: 'En pausa', hint: 'Toca para continuar' },
  crash: { title: 'Algo salió mal', hint: 'Tus datos están a salvo' },
  notices: {
    update_phone: { title: 'Actualiza Tino en el teléfono', hint: 'Las versiones difieren' },
    update_watch: { title: 'Actualiza Tino en este reloj', hint: 'Las versiones difieren' },
    unreadable_data: { title: 'No se pudieron leer los datos', hint: 'El teléfono los reenviará' },
  },
  rooms: {
    title: 'Habitaciones',
    deviceCount_one: '{{name}}, {{count}} dispositivo',
    deviceCount_other: '{{name}}, {{count}} dispositivos',
    defaultPosition: 'Principal',
    switchWrist: 'Cambiar de muñeca',
  },
  realign: {
    title: 'Realinear',
    landmark: 'Tu referencia',
    done: 'Alineado',
    offset: 'Corrección de {{offset}}',
  },
  permission: {
    none: {
      title: 'Sin sensores',
      message:
        'No puedes apuntar ni hacer gestos. Solo funciona el toque en el dispositivo que elijas.',
    },
    no_compass: {
      title: 'Sin brújula',
      message: 'No puedes apuntar. Los toques y gestos funcionan en el dispositivo que elijas.',
    },
  },
};
