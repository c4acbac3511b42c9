import type { welcome as english } from '../en/welcome';

export const welcome: typeof english = {
  tagline: 'Apunta y chasquea los dedos.\nTu reloj hace el resto.',
  connect: 'Conectar hub',
  tryDemo: 'Probar la demo',
  restore: 'Restaurar una copia',
  privacy: 'Solo se comunica con tu Home Assistant.',
};
