import type * as en from '../en';

export const settings: typeof en.settings = {
  copied: 'Copiado',
  notCopied: 'No se ha podido copiar.',
  notifications: {
    title: 'Notificaciones',
    note: 'Lo que desactives no te avisará, pero seguirá llegando a tu bandeja.',
    trips: { title: 'Viajes en curso', detail: 'De camino, llegada y final' },
    bookings: { title: 'Reservas de clases', detail: 'Solicitudes, respuestas y cambios' },
    reminders: { title: 'Recordatorios', detail: 'Antes de una clase' },
    family: { title: 'Familia', detail: 'Cuando empieza y acaba un viaje compartido' },
  },
  preferences: 'Preferencias',
  pickupCode: {
    title: 'Código de recogida',
    detail:
      'Las reservas nuevas llevan {{digits}} dígitos que tu conductor o instructor debe escribir para empezar.',
  },
  language: 'Idioma',
  permissions: {
    title: 'Permisos',
    location: 'Ubicación',
    notifications: 'Notificaciones',
    access: {
      granted: 'Con permiso',
      always: 'Con permiso',
      whileInUse: 'Mientras usas la app',
      approximate: 'Solo aproximada',
      switchedOff: 'Desactivada en este teléfono',
      denied: 'Sin permiso',
      unasked: 'Toca para dar permiso',
    },
  },
  account: {
    title: 'Cuenta',
    profile: 'Nombre y teléfono',
    userId: 'Mi id de usuario',
    copyId: 'Copiar mi id de usuario',
    download: 'Descargar mis datos',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message:
      'Este dispositivo dejará de enviar tu ubicación y olvidará tu cuenta. Tus reservas siguen igual.',
  },
  otherDevices: {
    action: 'Cerrar las otras sesiones',
    summary: 'Por si pierdes un móvil o se lo das a alguien',
    title: '¿Cerrar las otras sesiones?',
    message:
      'Los demás dispositivos pierden al instante tu cuenta y la ubicación de tu familia. Aquí tu sesión sigue abierta. Si has perdido un móvil, cambia también tu contraseña.',
    confirm: 'Cerrarlas',
    done: 'Ahora solo este dispositivo tiene la sesión abierta.',
  },
  deletion: {
    action: 'Eliminar cuenta',
    warning: 'Se hace al instante y no se puede deshacer.',
    effects:
      'Se borran tu perfil, fotos, documentos, lugares guardados y vínculos familiares. Las clases futuras se cancelan. De los viajes pasados solo quedan la fecha, la categoría, el importe y las estrellas.',
    prompt: 'Escribe {{word}}',
    done: 'Tu cuenta se ha eliminado.',
  },
  privacy: {
    title: 'Tus datos',
    intro:
      'La empresa que presta este servicio guarda tus datos en su propio servidor. La app no tiene anuncios ni analítica, y no guarda datos de tarjetas.',
    summary: 'Qué se recoge, quién lo ve y durante cuánto tiempo',
    seenBy: 'Quién lo ve',
    keptFor: 'Cuánto tiempo',
    profile: {
      what: 'Tu nombre y tu teléfono',
      who: 'La otra parte de una reserva ve tu nombre, y tu teléfono desde que se acepta hasta que termina. Tus vínculos familiares y el operador ven tu nombre.',
      kept: 'Hasta que elimines tu cuenta.',
    },
    location: {
      what: 'Tu ubicación',
      who: 'Tu familia, mientras la compartas. Tu conductor o instructor antes de la recogida, si lo permites. Si conduces o das clases: tu cliente, desde que sales hasta que termina el viaje.',
      kept: 'Solo tu última ubicación, durante {{positionHours}} horas. No se guarda el recorrido.',
    },
    trips: {
      what: 'Viajes, notas, efectivo y valoraciones',
      who: 'Tú y la otra parte. El conductor al que se ofrece tu viaje ve la recogida y el destino, y tu familia ve tu viaje actual mientras compartas. Las valoraciones se muestran sin tu nombre.',
      kept: 'Hasta que una de las partes elimine su cuenta. Entonces solo quedan la fecha, la categoría, el importe y las estrellas.',
    },
    own: {
      what: 'Lugares guardados, agenda y bandeja',
      who: 'Solo tú. Los alumnos ven cuándo está libre un instructor, y nada más de su agenda.',
      kept: 'Como mucho, hasta que elimines tu cuenta.',
    },
    family: {
      what: 'Vínculos familiares y números invitados',
      who: 'Las dos personas del vínculo. Una invitación no lleva tu nombre hasta que se acepta.',
      kept: 'Hasta un día después de que acabe el vínculo. Una invitación caduca a los {{invitationDays}} días.',
    },
    documents: {
      what: 'Documentos y fotos, si conduces o das clases',
      who: 'Tú y el operador. Los clientes ven tu nombre, retrato y coche verificados, y qué se comprobó, pero nunca tus documentos.',
      kept: 'Hasta una semana después de sustituirlos, o hasta que elimines tu cuenta.',
    },
  },
};
