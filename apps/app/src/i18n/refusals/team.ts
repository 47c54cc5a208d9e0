import type { TeamRefusals, teamFieldErrors } from '@pos/core';
import type { Catalogue } from '../text';
import type { RefusalWording } from './wording';

export const teamRefusalText: Catalogue<RefusalWording<TeamRefusals>> = {
  es: {
    no_password: 'Su cuenta aún no tiene contraseña. Use un código por correo; con él también puede crearla.',
    wrong_code: 'El código no es correcto, venció o ya se usó. Revíselo o pida uno nuevo.',
    too_many_codes: ({ minutes }) =>
      `Se pidieron demasiados códigos. Use el último que recibió o espere ${minutes} min.`,
    code_not_sent: 'No se pudo enviar el correo. Inténtelo de nuevo, o pida el código a quien administra el servidor.',
    last_admin: 'El negocio necesita un administrador activo. Nombre primero a otra persona.',
    invitation_unanswered: 'Esta persona aún no ha aceptado la invitación.',
    invitation_gone: 'Esta invitación ya fue respondida o cancelada.',
    too_many_invitations: ({ limit }) => `Se pueden enviar ${limit} invitaciones cada 24 horas. Siga mañana.`,
    invited_too_often: ({ minutes }) =>
      `Ese correo ya recibió muchas invitaciones. Inténtelo de nuevo en ${minutes} min.`,
    too_many_members: ({ limit }) => `Un negocio puede tener hasta ${limit} usuarios.`,
    too_many_businesses: ({ limit }) => `Una cuenta puede administrar hasta ${limit} negocios.`,
  },
  en: {
    no_password: 'Your account has no password yet. Use a code by e-mail, which can also set one.',
    wrong_code: 'The code is wrong, expired or already used. Check it or ask for a new one.',
    too_many_codes: ({ minutes }) => `Too many codes were asked for. Use the last one you got, or wait ${minutes} min.`,
    code_not_sent: "The e-mail could not be sent. Try again, or ask the server's operator for a code.",
    last_admin: 'The business needs an active administrator. Make someone else one first.',
    invitation_unanswered: 'This person has not accepted the invitation yet.',
    invitation_gone: 'This invitation was already answered or cancelled.',
    too_many_invitations: ({ limit }) => `You can send ${limit} invitations in 24 hours. Go on tomorrow.`,
    invited_too_often: ({ minutes }) => `That address has had many invitations. Try again in ${minutes} min.`,
    too_many_members: ({ limit }) => `A business can have up to ${limit} users.`,
    too_many_businesses: ({ limit }) => `An account can administer up to ${limit} businesses.`,
  },
};

export const teamFieldText: Catalogue<Record<keyof typeof teamFieldErrors, string>> = {
  es: {
    code_format: 'El código tiene 8 dígitos.',
    already_member: 'Esta persona ya está en la lista de usuarios. Ábrala allí para cambiar su rol o reactivarla.',
    business_exists: 'Ya tiene un negocio con este RNC. Para una sucursal, agregue allí un almacén y una caja.',
  },
  en: {
    code_format: 'The code has 8 digits.',
    already_member:
      'This person is already in the list of users. Open them there to change their role or reactivate them.',
    business_exists: 'You already have a business with this RNC. For a branch, add a warehouse and a register there.',
  },
};
