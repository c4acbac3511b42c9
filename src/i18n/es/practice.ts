import type { practice as english } from '../en/practice';

export const practice: typeof english = {
  title: 'Práctica',
  subtitle: 'No se envía nada a tu hub',
  tileCaption: 'Prueba tus gestos',
  attempts: 'Intentos',
  score: 'Válidos: {{countedCount}} de {{attemptCount}}',
  empty: {
    title: 'Apunta y prueba un gesto',
    message: 'Tino te dice si cada intento es válido y, si no, por qué.',
  },
  verdicts: {
    counted: 'Válido para {{deviceName}}',
    recognized: 'Reconocido',
    too_brief: 'Apunta a {{deviceName}} un poco más',
    no_devices: 'Aquí ningún dispositivo tiene dirección',
  },
  sides: {
    left: '{{angle}} a la izquierda de {{deviceName}}',
    right: '{{angle}} a la derecha de {{deviceName}}',
    above: '{{angle}} por encima de {{deviceName}}',
    below: '{{angle}} por debajo de {{deviceName}}',
  },
  rejections: {
    too_soft: 'Demasiado suave',
    too_slow: 'Demasiado lento',
    arm_moving: 'El brazo aún se movía',
    wrong_shape: 'Parecía otro movimiento',
    wrist_turned: 'Muñeca demasiado girada',
    no_return: 'Deshaz el giro enseguida',
    outside_window: 'Segundo chasquido a destiempo',
  },
  share: {
    button: 'Compartir grabación',
    unreachable: 'La grabación está en el reloj. Acércalo, abre Tino en él y vuelve a intentarlo.',
    share_failed: 'No se pudo compartir la grabación. Comprueba que el teléfono tenga espacio.',
  },
};
