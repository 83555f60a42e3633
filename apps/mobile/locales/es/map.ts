import type * as en from '../en';

export const map: typeof en.map = {
  recentre: 'Centrar el mapa',
  noStreets: 'Ahora no se pueden mostrar las calles.',
  lastSeen: {
    seconds: 'Última señal hace {{count}} s',
    minutes: 'Última señal hace {{count}} min',
    hours: 'Última señal hace {{count}} h',
  },
};
