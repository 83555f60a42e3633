import type * as en from '../en';

export const shell: typeof en.shell = {
  tabs: {
    Home: 'Inicio',
    Bookings: 'Reservas',
    Family: 'Familia',
    Dashboard: 'Panel',
    Diary: 'Agenda',
    Jobs: 'Servicios',
    Cash: 'Efectivo',
    More: 'Más',
  },
  signIn: {
    headline: 'Te recogemos donde estés',
    lessons: 'Clases con instructores certificados',
    rides: 'Un taxi ahora, en directo en el mapa',
    family: 'Tu familia puede seguirte',
    cash: 'Pagas en efectivo',
    action: 'Iniciar sesión',
    failed: 'No se completó el inicio de sesión. Inténtalo de nuevo.',
  },
  profile: {
    title: 'Sobre ti',
    intro: 'Tu conductor o instructor ve tu nombre y puede llamarte mientras tengáis una reserva.',
    name: 'Nombre',
    phone: 'Teléfono',
    otherAccount: 'Usar otra cuenta',
  },
  more: {
    switchTo: {
      customer: 'Cambiar a modo cliente',
      driver: 'Cambiar a modo taxista',
      instructor: 'Cambiar a modo instructor',
    },
    apply: 'Conduce o enseña con nosotros',
    standing: 'Mi verificación',
    weeklyHours: 'Horario semanal',
    terms: 'Precios y condiciones',
    serviceArea: 'Zona de servicio',
    calendarFeed: 'Calendario',
    operator: 'Operador',
    settings: 'Ajustes',
    gallery: 'Componentes',
  },
};
