import type * as en from '../en';

export const map: typeof en.map = { recentre: 'Centrar el mapa', noStreets: 'Ahora no se pueden mostrar las calles.' };
