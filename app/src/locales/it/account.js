export default {
    auth: {
        tagline: 'Ogni cantiere sotto controllo',
        modeLabel: 'Accesso o registrazione',
        modes: { signIn: 'Accedi', signUp: 'Registrati' },
        submit: { signIn: 'Accedi', signUp: 'Crea account' },
        displayName: 'Nome e cognome',
        email: 'E-mail',
        emailPlaceholder: 'nome@azienda.it',
        password: 'Password',
        passwordHint: 'Almeno 8 caratteri.',
    },
    roles: { owner: 'Proprietario', admin: 'Amministratore', editor: 'Collaboratore', viewer: 'Osservatore' },
    teams: {
        title: 'I tuoi team',
        empty: 'Nessun team',
        emptyHint: 'Crea il team della tua azienda, oppure fatti invitare con l’e-mail di questo account.',
        create: 'Crea team',
        newTitle: 'Nuovo team',
        name: 'Nome del team',
        nameHint: 'Per esempio il nome dell’azienda. Da 2 a 60 caratteri.',
        projectCount: { zero: 'nessun progetto', one: '1 progetto', other: '%{count} progetti' },
    },
};
