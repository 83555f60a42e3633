import type * as en from '../en';

export const onboarding: typeof en.onboarding = {
  title: 'Tu solicitud',
  step: 'Paso {{number}} de {{total}}',
  incomplete: 'Corrige lo marcado arriba para continuar.',
  nothingNew: 'Guardado. No hay nada nuevo que revisar.',
  previous: 'Anterior',
  send: 'Enviar a revisión',
  discard: 'Descartar el borrador',
  kind: { instructor: 'Instructor', driver: 'Taxista' },
  needs: {
    instructor: 'Necesitas tu permiso, el certificado de instructor, el seguro y el coche.',
    driver: 'Necesitas tu permiso, el seguro y el coche.',
  },
  part: {
    role: 'Tu actividad',
    portrait: 'Nombre y foto',
    licence: 'Permiso de conducir',
    certificate: 'Certificado de instructor',
    insurance: 'Seguro',
    vehicle: 'Coche',
    check: 'Revisa y envía',
  },
  intro: {
    role: 'Guardamos cada paso, así que puedes dejarlo y seguir más tarde.',
    portrait:
      'Los clientes buscarán esta cara en la recogida. Mira a la cámara, con buena luz y sin gafas de sol.',
    licence:
      'Que se vean las cuatro esquinas, sin reflejos. Tus documentos solo los ves tú y quien los revisa.',
    certificate: 'Los alumnos ven que lo hemos comprobado y hasta cuándo vale, nunca su número.',
    insurance:
      'Muestra la página con tu nombre, la matrícula, las fechas y la cobertura profesional.',
    vehicle: 'Fotografía el coche entero, para que los clientes lo reconozcan.',
    check: 'Toca un apartado para cambiarlo.',
  },
  document: {
    licence: 'permiso de conducir',
    certificate: 'certificado de instructor',
    insurance: 'seguro',
  },
  field: {
    name: 'Nombre',
    licenceNo: 'Número del permiso',
    licenceExpires: 'Caducidad del permiso',
    certificateNo: 'Número del certificado',
    certificateExpires: 'Caducidad del certificado',
    insuranceExpires: 'Caducidad del seguro',
    transmission: 'Cambio',
    make: 'Marca',
    model: 'Modelo',
    colour: 'Color',
    plate: 'Matrícula',
    carClass: 'Categoría',
    customType: 'Tipo de vehículo',
    seats: 'Plazas de pasajero',
  },
  nameHint: 'Debe coincidir con el de tu permiso.',
  hourlyPrice: 'Tu precio por hora ({{currency}})',
  priceHint: 'Puedes cambiarlo cuando quieras, sin revisión.',
  perHour: '{{price}} la hora',
  until: 'Hasta el {{date}}',
  photo: {
    camera: { first: 'Hacer una foto', another: 'Repetir' },
    library: { first: 'Elegir una foto', another: 'Elegir otra' },
    sending: 'Enviando la foto…',
    missing: 'Añade primero una foto.',
    unreadable: 'No hemos podido abrirlo como foto. Prueba con un JPEG, PNG o WebP.',
    cameraDenied: 'La app no tiene acceso a la cámara. Permítelo en los ajustes o elige una foto.',
  },
  badge: {
    pending: 'En revisión',
    verified: 'Verificado',
    expiring: 'Caduca pronto',
    lapsed: 'Caducado',
    rejected: 'Rechazado',
    withdrawn: 'Retirado',
  },
  standing: {
    pending: {
      title: 'Pendiente de revisión',
      message:
        'Te avisaremos en cuanto hayamos comprobado tus documentos. Entonces podrás empezar.',
    },
    verified: {
      title: 'Verificado hasta el {{date}}',
      message: 'Ya puedes recibir reservas. Te avisaremos antes de que caduque un documento.',
    },
    expiring: {
      title: 'Tu {{document}} caduca pronto',
      message: 'Para aceptar reservas posteriores al {{date}}, necesitas uno nuevo verificado.',
    },
    lapsed: {
      title: 'Tu {{document}} ha caducado',
      message: 'No puedes activarte ni recibir reservas hasta que verifiquemos uno nuevo.',
    },
    rejected: {
      title: 'Tu solicitud necesita cambios',
      message: 'Mira qué hay que corregir y envíala de nuevo.',
    },
    withdrawn: {
      title: 'Se ha retirado tu verificación',
      message: 'No puedes activarte ni recibir reservas hasta que te verifiquemos de nuevo.',
    },
  },
  validity: {
    verified: 'Hasta el {{date}}',
    expiring: 'Caduca pronto, el {{date}}',
    lapsed: 'Caducó el {{date}}',
  },
  renewal: {
    pending: 'Tus cambios están pendientes de revisión',
    drop: 'Anular estos cambios',
    dropEffect: 'Conservas los datos que ya habíamos verificado.',
    meanwhile: 'Se aplicarán en cuanto los verifiquemos.',
    rejected: 'No hemos aceptado tus cambios',
  },
  newName:
    'Has cambiado tu nombre. Para que lo vean los clientes, abre «Nombre y foto» y envíalo a revisión.',
  notApplied: 'Aún no has solicitado ser taxista ni instructor.',
  toMend: 'Qué hay que corregir',
  checked: 'Lo que hemos comprobado',
  sent: 'Lo que has enviado',
  mend: 'Corregir y reenviar',
  renew: 'Renovar ahora',
  setHours: 'Fija tu horario mientras esperas',
  toDashboard: 'Ir al panel',
};
