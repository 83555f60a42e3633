import type * as en from '../en';

export const family: typeof en.family = {
  empty:
    'Invita a alguien de confianza a seguir tu ubicación y tus viajes. Las invitaciones a tu número también aparecen aquí.',
  sections: { viewer: 'Comparten contigo', owner: 'Quién puede verte' },
  watchedBy: 'Compartes tu ubicación con {{names}}',
  code: 'Código',
  sharing: { on: 'Puede verte en todo momento', forTrip: 'Solo en este viaje', paused: 'En pausa' },
  invite: {
    action: 'Invitar a alguien',
    intro:
      'Recibirás un código para pasárselo. Cuando lo escriba, verá dónde estás hasta que lo pauses o le quites el acceso.',
    phone: 'Su teléfono',
    submit: 'Obtener el código',
    pending: 'Pendiente',
    locked: 'Bloqueada',
    lockedHelp:
      'Se han escrito demasiados códigos incorrectos. Vuelve a invitar a este número para obtener otro.',
    copy: 'Copiar el código',
    passOn:
      'No enviamos ningún mensaje, así que dale tú este código. Con este número en su perfil, debe escribirlo en Familia antes del {{until}}.',
  },
  accept: {
    invited: 'Alguien te invita a seguir su ubicación',
    until: 'Válida hasta el {{until}}',
    action: 'Escribir el código',
    intro: 'Pídeselo a quien te ha invitado. El código está en su pantalla Familia.',
    submit: 'Aceptar',
  },
  withdraw: {
    action: 'Cancelar invitación',
    title: '¿Cancelar esta invitación?',
    message: 'El código para el {{name}} dejará de funcionar.',
  },
  dismiss: {
    action: 'Descartar',
    title: '¿Descartar esta invitación?',
    message: 'Desaparecerá de tu lista. No avisaremos a quien la envió.',
  },
  revoke: {
    action: 'Quitar acceso',
    title: '¿Quitar el acceso?',
    message:
      '{{name}} dejará de verte al instante. Para volver a compartir, hará falta otra invitación.',
  },
  leave: {
    action: 'Dejar de seguir',
    title: '¿Dejar de seguir?',
    message: 'No verás a {{name}} a menos que vuelva a invitarte.',
  },
  share: {
    action: 'Compartir',
    title: 'Compartir este viaje',
    intro:
      'Las personas que actives aquí verán tu ubicación, el coche y su matrícula hasta que termine el viaje.',
    nobody: 'Primero invita a alguien en Familia. Cuando acepte, podrá seguir este viaje.',
    manage: 'Abrir Familia',
  },
  map: {
    open: 'Ver mapa',
    label: 'Mapa de su ubicación y su viaje',
    on: 'Compartiendo',
    paused: 'Ubicación en pausa',
    pausedHelp: 'El mapa volverá solo cuando comparta de nuevo.',
    waiting: 'Esperando a que su teléfono envíe una ubicación.',
    source: { phone: 'Ubicación de su teléfono', car: 'Ubicación del coche' },
    awaiting: { ride: 'Esperando un taxi', lesson: 'Esperando a su instructor' },
    aboard: { ride: 'En un taxi', lesson: 'En una clase' },
    noTrip: 'Sin viaje en curso',
    ended: 'Esta ubicación ya no se comparte contigo.',
  },
};
