import type { capture as english } from '../en/capture';

export const capture: typeof english = {
  pointNow: {
    title: 'Apunta ahora',
    subtitle: 'Apunta a {{label}} con el brazo del reloj.',
    heading: 'Rumbo',
    tilt: 'Inclinación',
  },
  status: {
    connecting: {
      title: 'Esperando al reloj',
      message: 'Mantenlo cerca del teléfono.',
    },
    no_watch: {
      title: 'No hay un reloj con Tino',
      message: 'Empareja un reloj Wear OS con este teléfono e instala Tino en él.',
    },
    unreachable: {
      title: 'Reloj fuera de alcance',
      message: 'Acércalo y revisa el Bluetooth. Tino empezará en cuanto se conecte.',
    },
    open_watch: {
      title: 'Abre Tino en el reloj',
      message: 'Seguirás desde aquí en cuanto la app del reloj esté abierta.',
    },
    link_lost: {
      title: 'Sin conexión con el reloj',
      message: 'Acércalo al teléfono para seguir donde lo dejaste.',
    },
    lower_arm: {
      title: 'Baja el brazo',
      message: 'Déjalo colgar hasta que el reloj vibre. Así aprende cómo lo llevas puesto.',
    },
    countdown: {
      title: 'Prepárate',
      message: 'Estira el brazo. El reloj ya ha empezado la cuenta atrás.',
    },
    recording: {
      title: 'No te muevas',
      message: 'Sigue apuntando. El reloj vibrará cuando tenga la dirección.',
    },
    done: {
      title: 'Ya está',
      message: 'Puedes bajar el brazo.',
    },
    cancelled: {
      title: 'Cancelado en el reloj',
      message: 'Empieza de nuevo cuando quieras.',
    },
    timed_out: {
      title: 'Se agotó el tiempo',
      message: 'No llegó nada del reloj en un minuto.',
    },
    no_sensors: {
      title: 'Sin sensores de movimiento',
      message: 'Tino no puede leer los sensores de este reloj. Aún puedes tocar un dispositivo.',
    },
    no_compass: {
      title: 'Este reloj no tiene brújula',
      message:
        'No puede medir direcciones. Los gestos funcionan con el dispositivo que elijas en él.',
    },
  },
  watch: {
    aimHint: 'Apunta hacia allí',
    lowerArm: 'Baja el brazo',
    lowerArmHint: 'Déjalo colgar hasta que vibre',
    getReady: 'Prepárate',
    pointNow: 'Apunta ahora',
    holdStill: 'No te muevas',
    practice: 'Práctica',
    practiceHint: 'Prueba cualquier gesto.\nNo se envía nada.',
    recognized: 'Reconocido',
    missed: 'No válido',
    doneHint: 'Mira el teléfono',
    tryAgainHint: 'Empieza de nuevo en el teléfono',
    timedOutHint: 'Toca para empezar',
    disconnected: 'Teléfono desconectado',
    disconnectedHint: 'Acércate a él',
    unavailable: 'Sin sensores',
    prompts: {
      snap: { title: 'Apunta y chasquea', hint: 'Con la mano del reloj' },
      double_snap: { title: 'Chasquea dos veces', hint: 'A tu ritmo' },
      flick_up: { title: 'Sacude hacia arriba', hint: 'Y vuelve a apuntar' },
      flick_down: { title: 'Sacude hacia abajo', hint: 'Y vuelve a apuntar' },
      rotate: { title: 'Gira la muñeca', hint: 'Ida y vuelta, rápido' },
      clap: { title: 'Aplaude', hint: 'Sin chasquear' },
      knock: { title: 'Golpea una mesa', hint: 'Sin chasquear' },
      wave: { title: 'Saluda', hint: 'Sin chasquear' },
      pick_up: { title: 'Levanta un objeto', hint: 'Sin chasquear' },
      type: { title: 'Simula teclear', hint: 'Sin chasquear' },
    },
  },
};
