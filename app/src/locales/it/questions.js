const ERASURE =
    'Nome, e-mail e accessi saranno cancellati. Le tue registrazioni restano ai team, a nome “Utente eliminato”. Non si può annullare.';

const RECOUNTED = 'Gli indicatori saranno ricalcolati. Non si può annullare.';

const DISCARD = { title: 'Scartare la registrazione?', confirmLabel: 'Scarta' };

const doubt = (title, message) => ({ title, message, confirmLabel: 'Salva comunque' });

const DELETE_PROJECT = { title: 'Eliminare il progetto?', confirmLabel: 'Elimina progetto' };

export default {
    questions: {
        deleteEntry: {
            title: 'Eliminare la registrazione?',
            message: {
                zero: `%{entry}. ${RECOUNTED}`,
                one: `%{entry}. La voce collegata resta tra i costi, scollegata. ${RECOUNTED}`,
                other: `%{entry}. Le %{count} voci collegate restano tra i costi, scollegate. ${RECOUNTED}`,
            },
            confirmLabel: 'Elimina',
        },
        moveEntry: {
            title: 'Spostare in un altro progetto?',
            message: {
                zero: '%{entry}. Passa a “%{name}”.',
                one: '%{entry}. Passa a “%{name}”, insieme alla voce collegata.',
                other: '%{entry}. Passa a “%{name}”, insieme alle %{count} voci collegate.',
            },
            confirmLabel: 'Sposta',
        },
        repeatedCost: doubt('È già registrato?', 'C’è già una voce che sembra la stessa: %{entry}.'),
        noAmount: doubt('L’importo è zero?', 'Un movimento di € 0,00 non cambia la cassa.'),
        noWork: doubt('Nessun pezzo e nessuna ora?', 'Questo rapportino non registra alcun lavoro.'),
        noHours: doubt('Pezzi posati in zero ore?', 'Senza le ore, la produttività risulta più alta di quella vera.'),
        beyondPlan: doubt(
            'Più pezzi del previsto?',
            'Con questo rapportino i pezzi posati sono %{units}, su %{planned} da posare.',
        ),
        futureIncident: doubt(
            'La data è nel futuro',
            'Il %{date} deve ancora arrivare, ma l’evento abbassa subito l’indice di sicurezza.',
        ),
        deleteChange: {
            title: 'Eliminare la variante?',
            message: '“%{description}”. I suoi importi saranno annullati: %{amounts}.',
            confirmLabel: 'Elimina',
        },
        discardRefused: { ...DISCARD, message: '%{entry}. Non sarà più inviata e andrà persa.' },
        discardWaiting: {
            ...DISCARD,
            message: '%{entry}. Andrà persa. Se era già arrivata al server, sarà eliminata anche lì appena possibile.',
        },
        discardChange: {
            ...DISCARD,
            title: 'Scartare la modifica?',
            message: 'Sul server resta la registrazione già arrivata: %{entry}.',
        },
        deleteEmptyProject: {
            ...DELETE_PROJECT,
            message: '“%{name}” sarà eliminato per tutto il team. Non si può annullare.',
        },
        deleteFilledProject: {
            ...DELETE_PROJECT,
            message:
                '“%{name}” sarà eliminato per tutto il team, con %{contents}, gli avvisi e la cronologia. Non si può annullare: per conservarlo, archivialo.',
        },
        signOut: {
            title: 'Uscire dall’account?',
            message: 'I dati dei tuoi team saranno tolti da questo dispositivo. Li ritrovi al prossimo accesso.',
            confirmLabel: 'Esci',
        },
        signOutUnsent: {
            title: {
                one: '1 registrazione non è stata inviata',
                other: '%{count} registrazioni non sono state inviate',
            },
            message:
                'Quello che non è stato inviato resta su questo dispositivo, e parte solo quando accedi di nuovo qui con questo account.',
            confirmLabel: 'Esci comunque',
        },
        stillOwner: {
            title: { one: 'Hai ancora un team di tua proprietà', other: 'Hai ancora %{count} team di tua proprietà' },
            message: 'Prima di eliminare l’account, cedi a un amministratore oppure elimina: %{names}.',
            confirmLabel: 'Vai al team',
        },
        deleteAccount: {
            title: 'Eliminare l’account?',
            message: {
                zero: ERASURE,
                one: `${ERASURE} Andrà persa anche 1 registrazione non ancora inviata.`,
                other: `${ERASURE} Andranno perse anche %{count} registrazioni non ancora inviate.`,
            },
            confirmLabel: 'Elimina account',
        },
        cancelSubscription: {
            title: 'Disdire l’abbonamento?',
            message:
                'Resta valido fino alla scadenza. Poi i team di tua proprietà passano in sola lettura, senza perdere nulla.',
            confirmLabel: 'Disdici',
        },
        declineInvite: {
            title: 'Rifiutare l’invito?',
            message: 'Per entrare in “%{team}” ti servirà un nuovo invito.',
            confirmLabel: 'Rifiuta',
        },
        removeMember: {
            title: 'Rimuovere dal team?',
            message: '%{name} perde subito l’accesso a “%{team}”. Le sue registrazioni restano.',
            confirmLabel: 'Rimuovi',
        },
        transfer: {
            title: 'Trasferire la proprietà?',
            message:
                '“%{team}” passa a %{name} e dipenderà dal suo abbonamento, o dalla sua prova gratuita. Tu resti come Amministratore e non potrai annullare il passaggio.',
            confirmLabel: 'Trasferisci',
        },
        transferToLapsed: {
            title: 'Il team andrà in sola lettura',
            message:
                '%{name} non ha un abbonamento e ha già usato la prova: finché non si abbona, in “%{team}” nessuno potrà registrare dati. Tu resti come Amministratore e non potrai annullare il passaggio.',
            confirmLabel: 'Trasferisci comunque',
        },
        leaveTeam: {
            title: 'Lasciare il team?',
            message: 'Non vedrai più i progetti di “%{team}”. Per rientrare ti servirà un nuovo invito.',
            confirmLabel: 'Lascia il team',
        },
        deleteTeam: {
            title: 'Eliminare il team?',
            message:
                '“%{team}” sarà eliminato per tutti i membri, con ogni progetto (anche archiviato), registrazione e avviso. Non si può annullare.',
            confirmLabel: 'Elimina team',
        },
    },
};
