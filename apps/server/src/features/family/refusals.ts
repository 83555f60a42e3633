import { Refusal } from '../../http/refusal';

export const tooManyLinks = (limit: number): Refusal =>
  new Refusal(422, 'too_many_links', {
    en: `You can share with up to ${limit} people. Remove one first.`,
    es: `Puedes compartir con hasta ${limit} personas. Elimina a una primero.`,
  });

export const wrongCode = (triesLeft: number): Refusal =>
  new Refusal(
    422,
    'wrong_code',
    {
      en: `That is not the code. Tries left: ${triesLeft}.`,
      es: `Ese no es el código. Intentos restantes: ${triesLeft}.`,
    },
    { field: 'code' },
  );

export const outOfTries = (): Refusal =>
  new Refusal(
    429,
    'too_many_tries',
    {
      en: 'Too many wrong codes. Ask for a new invitation.',
      es: 'Demasiados códigos incorrectos. Pide una invitación nueva.',
    },
    { field: 'code' },
  );

export const alreadyLinked = (): Refusal =>
  new Refusal(409, 'already_linked', {
    en: 'This person already shares their location with you.',
    es: 'Esta persona ya comparte su ubicación contigo.',
  });

export const notYetAccepted = (): Refusal =>
  new Refusal(409, 'not_accepted', {
    en: 'This invitation has not been accepted yet.',
    es: 'Esta invitación aún no se ha aceptado.',
  });

export const tripIsOver = (): Refusal =>
  new Refusal(409, 'trip_over', {
    en: 'This trip has ended, so there is nothing to share.',
    es: 'Este viaje ha terminado, así que no hay nada que compartir.',
  });
