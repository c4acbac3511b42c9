import type { activity as english } from '../en/activity';

export const activity: typeof english = {
  title: 'Actividad',
  filter: { label: 'Mostrar', all: 'Todo', problems: 'Problemas' },
  empty: {
    title: 'Aún no hay actividad',
    message: 'Apunta a un dispositivo y chasquea los dedos. Aquí verás cada acción y su resultado.',
    action: 'Ir a Habitaciones',
  },
  noProblems: {
    title: 'Ningún problema',
    message: 'Todas tus acciones recientes funcionaron.',
  },
  retention: 'Tino guarda tus últimas {{entryCount}} acciones en este teléfono.',
  clear: {
    label: 'Borrar la actividad',
    title: '¿Borrar la actividad?',
    message: 'Se borrará la lista de acciones pasadas. Tus habitaciones y dispositivos no cambian.',
    confirm: 'Borrar',
  },
};
