import type { watchLink as english } from '../en/watchLink';

export const watchLink: typeof english = {
  title: 'Conexión con el reloj',
  noWatch: 'Sin reloj',
  syncNow: 'Sincronizar ahora',
  syncedAt: 'Sincr. {{time}}',
  status: {
    no_watch: {
      label: 'Sin emparejar',
      message:
        'Necesitas un reloj Wear OS para apuntar y chasquear. Puedes preparar tus habitaciones sin él.',
    },
    app_missing: {
      label: 'Falta Tino en el reloj',
      message: 'Tu reloj está emparejado. Instala Tino en él para terminar.',
    },
    out_of_reach: {
      label: 'Fuera de alcance',
      message:
        'Acerca el reloj y revisa el Bluetooth. Tus cambios se sincronizarán en cuanto vuelva.',
    },
    update_phone: {
      label: 'Actualiza Tino en este teléfono',
      message:
        'Tu reloj tiene una versión más reciente de Tino. No se sincronizarán hasta que coincidan.',
    },
    update_watch: {
      label: 'Actualiza Tino en el reloj',
      message:
        'Tu reloj tiene una versión anterior de Tino. No se sincronizarán hasta que coincidan.',
    },
    needs_hub: {
      label: 'Conecta tu hub para sincronizar',
      message:
        'Tino recuperó del reloj tus habitaciones y tu entrenamiento. Los cambios volverán a llegarle cuando conectes tu hub.',
    },
    never_synced: {
      label: 'Aún sin sincronizar',
      message: 'Abre Tino en el reloj una vez y recibirá tus habitaciones.',
    },
    syncing: {
      label: 'Sincronizando…',
      message: 'Enviando tus cambios al reloj.',
    },
    synced: {
      label: 'Al día',
      message: 'Cada cambio se envía al guardarlo.',
    },
    failed: {
      label: 'No se pudo sincronizar',
      message: 'El reloj no confirmó tus cambios. Abre Tino en él y vuelve a sincronizar.',
    },
  },
  install: {
    title: 'Prepara tu reloj',
    pair: {
      title: 'Emparéjalo con este teléfono',
      caption: 'Usa la app del fabricante del reloj.',
    },
    install: {
      title: 'Instala Tino en el reloj',
      caption: 'Usa la misma versión que en este teléfono.',
    },
    open: { title: 'Abre Tino en el reloj', caption: 'Tus habitaciones llegarán solas.' },
  },
  contentsTitle: 'En el reloj',
  details: {
    lastSync: 'Última sincronización',
    route: 'Conexión al hub',
    sensors: 'Sensores',
    sampleRate: 'Frecuencia del sensor',
    hertz: '{{rate}} Hz',
  },
  routes: {
    direct: 'Directa',
    relay: 'Por el teléfono',
    demo: 'Hub de demo',
    offline: 'Sin conexión',
  },
  sensors: {
    unknown: 'Aún sin comprobar',
    all: 'Movimiento y brújula',
    no_compass: 'Sin brújula',
    none: 'No disponibles',
  },
  lowSampleRate:
    'Los sensores de este reloj son lentos, así que Tino puede perder algún chasquido.',
  unreadableData:
    'El reloj no pudo leer parte de sus datos guardados y los apartó. Tus habitaciones están a salvo en este teléfono.',
};
