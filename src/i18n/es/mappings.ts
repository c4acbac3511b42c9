import type { mappings as english } from '../en/mappings';

export const mappings: typeof english = {
  title: 'Acciones',
  touchAndSnaps: 'Toque y chasquidos',
  wristMovements: 'Movimientos de muñeca',
  noAction: 'Sin acción',
  holdToConfirm: 'Con confirmación',
  testTrigger: 'Probar: {{trigger}}',
  notices: {
    unlinked: {
      title: 'Sin entidad',
      message: 'Elige qué controla este dispositivo. Mientras tanto, conserva sus acciones.',
      action: 'Elegir entidad',
    },
    missing: {
      title: 'No está en el hub',
      message:
        'Puede que la entidad haya cambiado de nombre. Al volver a vincularla conservas estas acciones.',
      action: 'Volver a vincular',
    },
    unreachable: {
      title: 'Hub inaccesible',
      message:
        'Puedes editar las acciones, pero quizá veas algunas que este dispositivo no admite.',
      action: 'Reintentar',
    },
    unauthorized: {
      title: 'Revisa el token',
      message: 'El hub ya no acepta tu token. Aun así, puedes editar las acciones.',
      action: 'Cambiar el token',
    },
    noHub: {
      title: 'Sin hub conectado',
      message: 'Ya puedes editar las acciones. Funcionarán cuando conectes tu hub.',
      action: 'Conectar hub',
    },
  },
  sheet: {
    chooseAction: 'Elige una acción',
    change: 'Cambiar',
    customCaption: 'Cualquier servicio de Home Assistant, con tus datos',
    rotationHint: 'Gira a la derecha para subir y a la izquierda para bajar.',
    holdHint: 'El reloj te pedirá que mantengas pulsado antes de enviarla.',
    serviceAndData: 'Servicio y datos',
    service: 'Servicio',
    serviceHint: 'Home Assistant los llama «acciones».',
    data: 'Datos (JSON)',
    dataHint: 'Opcional. Tino añade la entidad de este dispositivo.',
    remove: 'Quitar acción',
  },
  parameters: {
    step: 'Paso',
    brightness: 'Brillo',
    colorTemperature: 'Temperatura de color',
    volume: 'Volumen',
    temperature: 'Temperatura',
    lowTemperature: 'Calentar hasta',
    highTemperature: 'Enfriar hasta',
    position: 'Apertura',
    speed: 'Velocidad',
    source: 'Fuente',
    hvacMode: 'Modo',
  },
  errors: {
    service_empty: 'Escribe un servicio, como light.turn_on.',
    service_malformed: 'Escribe un dominio, un punto y un nombre, como light.turn_on.',
    invalid_json:
      'El JSON no es válido. Pon los nombres y el texto entre comillas dobles: {"effect": "rainbow"}',
    not_an_object: 'Los datos deben ser un objeto entre llaves: {"transition": 2}',
    sets_target:
      'Quita entity_id, device_id, area_id, floor_id y label_id. La acción siempre va a este dispositivo.',
    too_deep: 'Los datos tienen más de {{maxDepth}} niveles anidados.',
    too_large: 'Los datos tienen más de {{maxLength}} caracteres.',
    option_empty: 'Escribe el nombre tal como aparece en Home Assistant.',
  },
  testConfirmation: {
    title: '¿Ejecutar la acción ahora?',
    message:
      'La prueba envía de verdad «{{action}}» a {{deviceName}}. Comprueba que no haya peligro.',
    confirm: 'Ejecutar',
  },
  advice: {
    sent: 'El hub aceptó la acción.',
    hub_unreachable: 'Comprueba que el hub esté encendido y que tu teléfono esté en su red.',
    check_token: 'Escribe un token nuevo en Ajustes, en la conexión del hub.',
    hub_rejected: 'Revisa el servicio y sus datos. Puede que este dispositivo no los admita.',
    hub_forbidden: 'Puede que el hub haya bloqueado este teléfono. Revisa su ip_bans.yaml.',
    hub_not_responding: 'Tu proxy respondió, pero el hub no. Puede que se esté reiniciando.',
    unexpected_response: 'En la dirección guardada respondió algo que no es Home Assistant.',
    no_hub: 'Conecta tu hub en Ajustes.',
    entity_unlinked: 'Elige una entidad para este dispositivo.',
    entity_missing:
      'Puede que la entidad haya cambiado de nombre. Vuelve a vincular el dispositivo.',
    entity_unavailable: 'El hub no llega al dispositivo. Comprueba que tenga corriente.',
    thermostat_off: 'El termostato está apagado, así que no hay temperatura que cambiar.',
    no_target_temperature: 'Pon antes el termostato en calor o en frío.',
  },
};
