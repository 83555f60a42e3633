import type * as en from '../en';

export const cash: typeof en.cash = {
  due: 'A cobrar',
  received: 'Recibido',
  short: 'Falta',
  receivedOfDue: '{{received}} de {{due}}',
  unrecorded: '{{trips}} sin anotar',
  quietWeek: 'No hay servicios terminados esta semana.',
  unsettled: 'Por saldar',
  allSettled: 'Nadie te debe nada.',
  markPaid: 'Marcar como pagado',
  record: 'Anotar efectivo',
  recordTitle: 'Todo el efectivo de este servicio',
  restTitle: 'Cobra lo que falta',
  correct: 'Corregir el efectivo',
  export: 'Exportar todo en CSV',
};
