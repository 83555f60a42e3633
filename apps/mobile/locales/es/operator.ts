import type * as en from '../en';

export const operator: typeof en.operator = {
  queue: {
    title: 'Cola',
    empty: 'No hay nadie esperando. Las solicitudes aparecen aquí por orden de llegada.',
    sent: 'Enviada el {{when}}',
    first: 'Nueva',
    mended: 'Reenviada',
    renewal: 'Renovación',
  },
  providers: {
    title: 'Equipo',
    search: 'Nombre o matrícula',
    expiring: 'Deben renovar',
    empty: {
      all: 'Los instructores y taxistas aparecen aquí al enviar su solicitud.',
      expiring: 'No hay documentos pendientes de renovar.',
      search: 'No hay coincidencias. Prueba con parte del nombre o de la matrícula.',
    },
  },
  trips: {
    title: 'Viajes',
    empty: 'No hay viajes en curso.',
    people: '{{provider}} con {{customer}}',
    due: 'Fin previsto: {{when}}',
    overdue: 'Con retraso',
    close: 'Cerrar el viaje',
    completes:
      'Ya ha empezado, así que contará como completado, con el cobro por anotar. Avisaremos a ambas partes.',
    cancels: 'Aún no ha empezado, así que se cancelará. Avisaremos a ambas partes.',
    closed: 'El viaje está cerrado.',
  },
  log: {
    title: 'Registro',
    empty: 'Aquí queda cada decisión: quién la tomó, cuándo y por qué.',
    by: '{{date}}, {{time}} · por {{operator}}',
    history: 'Decisiones anteriores',
  },
  file: {
    title: 'Revisión',
    version: 'Versión {{version}}',
    changes_one: '{{count}} cambio desde la última revisión',
    changes_other: '{{count}} cambios desde la última revisión',
    duplicates_one: '{{count}} duplicado',
    duplicates_other: '{{count}} duplicados',
    objection: 'Motivo del último rechazo',
    was: 'Antes: {{before}}',
    heldBy: '{{name}} ya tiene este dato verificado.',
    openOther: 'Abrir su ficha',
    renewal:
      'Estos son los datos nuevos. Los anteriores siguen en vigor hasta que verifiques estos.',
    rejectedRenewal:
      'Estos cambios se rechazaron. Siguen en vigor los valores marcados con «Antes».',
    changedMeanwhile:
      'Ha llegado una versión nueva mientras revisabas esta, así que no se ha decidido nada.',
    reviewAgain: 'Revisar la nueva versión',
    own: 'Es tu propia ficha, así que debe decidir otro operador.',
    theirTurn: 'No hay nada que decidir hasta que la envíe de nuevo.',
  },
  photo: {
    enlarge: 'Ampliar: {{title}}',
    changed: 'Foto nueva',
    earlier: 'Ver la anterior',
    zoomIn: 'Acercar',
    zoomOut: 'Alejar',
    turn: 'Girar',
  },
  decision: {
    verified: {
      action: 'Verificar',
      question: '¿Verificar a {{name}}?',
      effect:
        'Podrá aceptar reservas hasta el {{date}}. El motivo es opcional y solo queda en el registro.',
      done: 'Has verificado a {{name}}.',
    },
    rejected: {
      action: 'Rechazar',
      question: '¿Rechazar esta solicitud?',
      effect: '{{name}} leerá el motivo, así que indica qué debe corregir.',
      done: 'Rechazada. {{name}} ha recibido el motivo.',
    },
    withdrawn: {
      action: 'Retirar',
      question: '¿Retirar esta verificación?',
      effect:
        '{{name}} quedará inactivo y leerá el motivo. Sus clases futuras se cancelan y avisamos a los alumnos. Un viaje en curso puede terminar.',
      done: 'Has retirado la verificación de {{name}}.',
    },
    despiteDuplicate:
      'Otra persona verificada tiene el mismo número o matrícula. Si es correcto, anota por qué.',
    endsSooner:
      'Caduca antes que la verificación actual. Se cancelarán las clases posteriores al {{date}}.',
  },
};
