import type { training as english } from '../en/training';

export const training: typeof english = {
  title: 'Entrenamiento',
  subtitle: '{{trainedCount}} de {{gestureCount}} gestos entrenados',
  intro: 'Todos los gestos funcionan sin entrenar. Al entrenarlos se adaptan a cómo te mueves.',
  trainedOn: 'Entrenado: {{date}}',
  unreliable: 'Puede fallar\n{{date}}',
  units: {
    acceleration: '{{value}} m/s²',
    window: '{{min}}–{{max}} ms',
    angularVelocity: '{{value}}°/s',
  },
  instruction: {
    stepLabel: 'Cómo se hace',
    start: 'Empezar a grabar',
    poseTip: 'Apunta al frente y deja el brazo quieto un instante antes de cada gesto.',
    countTip: 'Hazlo {{sampleCount}} veces, con un segundo de pausa entre una y otra.',
    snapCountTip:
      'Chasquea 10 veces, una por segundo. Luego el reloj te pide 10 movimientos que debe ignorar.',
    snap: {
      title: 'Chasquea los dedos',
      description: 'Usa la mano del reloj. Tino detecta la vibración, no el sonido.',
    },
    double_snap: {
      title: 'Chasquea dos veces',
      description: 'Dos chasquidos rápidos, a tu ritmo. Tino calcula el intervalo por ti.',
    },
    flick_up: {
      title: 'Sacude hacia arriba',
      description: 'Sube el antebrazo de golpe y vuelve adonde apuntabas.',
    },
    flick_down: {
      title: 'Sacude hacia abajo',
      description: 'Baja el antebrazo de golpe y vuelve adonde apuntabas.',
    },
    rotate: {
      title: 'Gira la muñeca',
      description: 'Un giro rápido de ida y vuelta, como al probar el pomo de una puerta.',
    },
  },
  reset: {
    button: 'Olvidar este entrenamiento',
    title: '¿Olvidar este entrenamiento?',
    message: 'Este gesto usará los valores iniciales hasta que vuelvas a entrenarlo.',
    confirm: 'Olvidar',
  },
  recording: {
    stepLabel: 'Grabación',
    progress: 'Grabados',
    progressValue: '{{recordedCount}} de {{sampleCount}} grabados',
    lowRateTitle: 'Puede que se pierdan chasquidos',
    lowRateMessage:
      'Este reloj mide el movimiento {{rate}} veces por segundo, poco para algo tan breve como un chasquido.',
  },
  result: {
    stepLabel: 'Resultado',
    quality: 'Calidad',
    threshold: 'Cuenta a partir de',
    window: 'Intervalo válido',
    recordAgain: 'Volver a grabar',
    snaps: 'Chasquidos',
    otherMovements: 'Otros movimientos',
    gaps: 'Tiempo entre chasquidos',
    speeds: 'Velocidad de cada movimiento',
    reliableTitles: {
      peaks: 'Tu chasquido se distingue bien',
      gaps: 'Tino ya conoce tu ritmo',
      speeds: 'Tu movimiento es constante',
    },
    unreliableTitle: 'Se puede mejorar',
    summary: 'Tino reconoce {{recognizedCount}} de tus {{attemptCount}} intentos.',
    warningTitle: 'La detección puede fallar',
    warnings: {
      peaks:
        'Tus chasquidos se parecen a tus otros movimientos. Chasquea más fuerte y sin mover el brazo.',
      gaps: 'El intervalo deja poco margen para un par más rápido o más lento. Vuelve a grabar con naturalidad.',
      speeds: 'Los movimientos fueron distintos entre sí. Hazlos todos igual de rápidos y cortos.',
    },
  },
  retry: {
    title: 'Faltan muestras',
    noticeTitle: 'No se ha cambiado nada',
    double_snap: 'Tino necesita al menos {{minCount}} pares con menos de 0,8 s entre chasquidos.',
    other: 'Tino necesita al menos {{minCount}} gestos claros. No te muevas antes de cada uno.',
  },
};
