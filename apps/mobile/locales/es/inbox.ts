import type * as en from '../en';

export const inbox: typeof en.inbox = {
  title: 'Notificaciones',
  bell: 'Notificaciones, {{unread}} sin leer',
  unread: 'Sin leer',
  markAllRead: 'Marcar todo como leído',
  today: 'Hoy, {{time}}',
  empty: 'Aún no hay nada. Aquí verás las novedades de tus clases y viajes.',
  channel: 'Clases y viajes',
  off: {
    title: 'Los avisos están desactivados en este dispositivo',
    message: 'Verás un aviso mientras la app esté abierta, pero ninguno cuando no lo esté.',
    allow: 'Activar los avisos',
  },
  reminder: {
    dayAhead: 'Mañana tienes clase de conducir',
    hourAhead: 'Tienes clase de conducir en una hora',
    body: '{{when}}. Abre la app para ver si hay cambios.',
  },
  arriving: {
    lesson: 'Tu instructor debería estar llegando',
    ride: 'Tu conductor debería estar llegando',
    body: 'Abre la app para ver dónde está el coche.',
  },
};
