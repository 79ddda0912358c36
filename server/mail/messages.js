import { showInstant } from '../../domain/display.js';
import { PRODUCT_NAME, ROLE_NAMES } from '../../domain/vocabulary.js';

// Mail is plain text only, so nothing a user typed can become markup.
export const codeMail = (to, code, minutes) => ({
    to,
    subject: `${code} è il tuo codice di accesso a ${PRODUCT_NAME}`,
    text: [
        `Il tuo codice di accesso è ${code}.`,
        `Vale ${minutes} minuti e si usa una sola volta. Non comunicarlo a nessuno.`,
        'Se non lo hai chiesto tu, ignora questo messaggio.',
    ].join('\n\n'),
});

export const inviteMail = ({ email, teamName, invitedByName, role, expiresAt }, publicUrl) => ({
    to: email,
    subject: `Invito al team ${teamName} su ${PRODUCT_NAME}`,
    text: [
        `${invitedByName} ti invita nel team “${teamName}” con il ruolo di ${ROLE_NAMES[role]}.`,
        `Apri ${PRODUCT_NAME} e accedi o registrati con questo indirizzo: troverai l’invito nella schermata Team.`,
        ...(publicUrl ? [new URL('/app/', publicUrl).href] : []),
        `L’invito vale fino al ${showInstant(expiresAt)}.`,
    ].join('\n\n'),
});
