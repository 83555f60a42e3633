import type * as en from '../en';

export const location: typeof en.location = {
  allow: 'Permitir la ubicación',
  openSettings: 'Abrir los ajustes',
  browserSettings: 'Puedes cambiarlo en los ajustes del navegador para este sitio.',
  problem: {
    unasked: '¿Usar tu ubicación?',
    denied: 'La ubicación no está permitida',
    switchedOff: 'La ubicación está desactivada en este teléfono',
    approximate: 'La ubicación precisa está desactivada',
  },
  need: {
    pickup: 'Sin ella, elige la recogida buscando una dirección o moviendo el marcador.',
    work: 'La necesitas para activarte o ponerte en camino, y que tus clientes te vean llegar.',
    sharing: 'Sin ella, las personas que elijas no pueden ver dónde estás.',
  },
  always: {
    title: '¿Seguir compartiendo con la app cerrada?',
    message:
      'Si permites la ubicación siempre, se actualiza aunque el teléfono cierre la app. Solo se envía mientras estás activo, en un servicio o compartiendo.',
    allow: 'Permitir siempre',
  },
  service: {
    title: 'Compartiendo tu ubicación',
    body: 'Abre la app para ponerte inactivo o dejar de compartir.',
  },
};
