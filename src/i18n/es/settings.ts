import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  sections: { gestures: 'Gestos', data: 'Tus datos' },
  hub: {
    title: 'Hub',
    connect: 'Conectar hub',
    connectCaption: 'Controla tu propio Home Assistant',
    status: {
      ok: 'Conectado',
      unauthorized: 'Revisa el token',
      unreachable: 'Inaccesible',
      unknown: 'Sin probar',
      paused: 'En pausa',
    },
  },
  watchLink: { title: 'Conexión con el reloj', caption: 'Sincronización y sensores' },
  confirmState: {
    title: 'Confirmar el estado',
    caption: 'Pregunta al hub qué cambió y lo muestra en el reloj.',
  },
  instantSnap: {
    title: 'Chasquido instantáneo',
    caption: 'Actúa sin esperar si el dispositivo no usa el doble chasquido.',
  },
  language: { title: 'Idioma', system: 'Sistema', en: 'English', es: 'Español' },
  appearance: { title: 'Apariencia', system: 'Automática', light: 'Clara', dark: 'Oscura' },
  demo: {
    title: 'Modo demo',
    caption: 'Usa un hub simulado. No cambia nada en tu casa.',
    entities: { title: 'Dispositivos de la demo', caption: 'Añádelos y mira su estado' },
    live: { title: 'Pruébalo sin reloj', caption: 'Apunta y haz gestos en esta pantalla' },
    enter: {
      title: '¿Iniciar la demo?',
      message:
        'Los gestos actuarán sobre dispositivos simulados, no sobre tu casa. Tus habitaciones, direcciones y acciones se conservan. Al terminar, «Volver a vincular» reconecta tus dispositivos con un toque.',
      confirm: 'Iniciar la demo',
    },
    leave: {
      title: '¿Salir de la demo?',
      message:
        'Tus habitaciones, dispositivos y acciones se conservan, pero cada dispositivo pierde el vínculo con su entidad. Usa «Volver a vincular» para conectarlos a tu hub.',
      confirm: 'Salir de la demo',
    },
  },
  backup: { title: 'Copia de seguridad', caption: 'Toda tu configuración en un archivo' },
  disconnectHub: {
    title: 'Desconectar hub',
    caption: 'Borra el token y conserva lo demás',
    question: '¿Desconectar el hub?',
    message:
      'El token de acceso se borra del teléfono y del reloj. Tus habitaciones y dispositivos se conservan, pero los gestos no harán nada hasta que vuelvas a conectarlo.',
    confirm: 'Desconectar',
  },
  deleteAllData: {
    title: 'Eliminar todos los datos',
    caption: 'Restablece Tino en el teléfono y el reloj',
    question: '¿Eliminar todos los datos?',
    message:
      'Tus habitaciones, dispositivos, acciones, entrenamiento, actividad y token de acceso se eliminan del teléfono y del reloj. No se puede deshacer.',
    confirm: 'Eliminar todo',
  },
  watchUnreachable:
    'Tu reloj está fuera de alcance. El borrado se hará la próxima vez que se conecte.',
  about: {
    title: 'Información y privacidad',
    version: 'Versión {{version}}',
    nameMeaning: 'Tu casa, con buena puntería.',
    disclaimer: 'Tino es una app independiente, sin relación con Home Assistant ni con Google.',
  },
  privacy: {
    title: 'Privacidad',
    tracking: {
      title: 'Sin anuncios ni rastreo',
      message:
        'Tino no tiene cuentas, analíticas ni servidor. Solo se conecta al hub que configures.',
    },
    token: {
      title: 'Tu token es solo tuyo',
      message:
        'Se cifra en el almacén de claves del teléfono y del reloj, y solo se usa con la dirección para la que lo escribiste. Las copias de seguridad nunca lo incluyen.',
    },
    storage: {
      title: 'Todo queda contigo',
      message:
        'Las habitaciones, el entrenamiento y tus últimas 200 acciones se quedan en el teléfono y el reloj. Una copia de seguridad o una grabación de práctica solo sale si la compartes.',
    },
    link: {
      title: 'Entre el teléfono y el reloj',
      message:
        'Tino solo envía datos a un reloj cercano. Sin Bluetooth, Wear OS aún puede pasar un mensaje por los servidores de Google, cifrado de extremo a extremo.',
    },
  },
};
