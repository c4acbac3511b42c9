import type { directions as english } from '../en/directions';

export const directions: typeof english = {
  start: 'Fijar direcciones',
  startForRoom: 'Fijar direcciones de {{name}}',
  pointNow: 'Apuntar',
  compass: {
    label: 'Brújula con las zonas de la habitación',
    north: 'N',
    east: 'E',
    south: 'S',
    west: 'O',
    reference: 'Referencia',
  },
  fit: {
    label: 'Ajustar zonas',
    done: 'Ya ajustadas',
  },
  step: {
    title: 'Apunta a {{name}}',
    skip: 'Omitir',
    redo: 'Repetir',
    redoPrevious: 'Repetir anterior',
    redoDevice: 'Repetir {{name}}',
  },
  review: {
    stepLabel: 'Revisión',
    title_zero: 'Sin direcciones nuevas',
    title_one: '{{count, number}} dirección fijada',
    title_other: '{{count, number}} direcciones fijadas',
    description: '«Ajustar zonas» las ensancha al máximo, para que no tengas que afinar tanto.',
    skippedDescription: 'Los has omitido todos. Repite alguno o escribe su rumbo en su editor.',
  },
  empty: {
    title: 'Nada a lo que apuntar',
    message: 'Añade o activa un dispositivo en esta habitación y vuelve aquí.',
  },
};
