import { activityTextOf } from '../src/wording/activity';
import feeds from '../src/locales/it/feeds';

const date = '2027-03-01';
const cost = { date, category: 'material', estimatedCents: null, actualCents: 123_456, credit: false, description: '' };
const order = { ...cost, estimatedCents: 500_000, actualCents: 0, description: 'Vetri' };
const log = { date, units: 4, hours: 7.5 };
const cash = { date, direction: 'in', amountCents: 30_000, description: '' };
const safety = { date, type: 'near_miss' };

// prettier-ignore
const CASES = [
    ['team.created', {}, 'ha creato il team'],
    ['team.renamed', {}, 'ha rinominato il team'],
    ['team.transferred', { memberName: 'Bruno' }, 'ha trasferito la proprietà del team a Bruno'],
    ['member.joined', { role: 'editor' }, 'ora fa parte del team come Collaboratore'],
    ['member.updated', { memberName: 'Bruno', role: 'viewer' }, 'ha cambiato l’accesso di Bruno (Osservatore)'],
    ['member.removed', { memberName: '%{role} <b>' }, 'ha rimosso %{role} <b> dal team'],
    ['member.left', {}, 'ha lasciato il team'],
    ['invite.sent', { role: 'admin' }, 'ha invitato una persona come Amministratore'],
    ['invite.resent', { role: 'viewer' }, 'ha inviato di nuovo un invito come Osservatore'],
    ['invite.revoked', { role: 'viewer' }, 'ha revocato un invito come Osservatore'],
    ['invite.declined', { role: 'viewer' }, 'ha rifiutato l’invito come Osservatore'],
    ['project.created', { budgetCents: 0, revenueCents: 1_400_000 }, 'ha creato il progetto',
        'Ricavo iniziale: € 14.000,00', 'Budget iniziale: € 0,00'],
    ['project.updated', { fields: ['dueDate', 'budgetCents', 'thresholds'], budgetCents: { from: 0, to: 100 } },
        'ha modificato il progetto', 'Budget da € 0,00 a € 1,00', 'Data di consegna, Soglie degli avvisi'],
    ['project.completed', {}, 'ha completato il progetto'],
    ['project.reopened', {}, 'ha riaperto il progetto'],
    ['project.archived', {}, 'ha archiviato il progetto'],
    ['project.restored', {}, 'ha ripristinato il progetto'],
    ['project.deleted', {}, 'ha eliminato il progetto'],
    ['entry.created', { kind: 'cost', after: cost }, 'ha registrato un costo', 'Materiali, € 1.234,56, 01/03/2027'],
    ['entry.created', { kind: 'cost', after: order }, 'ha registrato un ordine', 'Vetri, € 5.000,00, 01/03/2027'],
    ['entry.created', { kind: 'cost', after: { ...cost, credit: true } }, 'ha registrato una nota di credito',
        'Materiali, -€ 1.234,56, 01/03/2027'],
    ['entry.updated', { kind: 'cost', before: cost, after: { ...cost, category: 'labour', estimatedCents: 0, actualCents: 29 } },
        'ha modificato un costo', 'Manodopera, € 0,29, 01/03/2027', 'Categoria da Materiali a Manodopera',
        'Preventivo da — a € 0,00', 'Importo da € 1.234,56 a € 0,29'],
    ['entry.updated', { kind: 'cost', before: cost, after: { ...cost, credit: true, description: 'Reso' } },
        'ha modificato una nota di credito', 'Reso, -€ 1.234,56, 01/03/2027', 'Tipo da Costo a Nota di credito',
        'Descrizione da — a “Reso”'],
    ['entry.updated', { kind: 'log', before: log, after: { date: '2027-03-02', units: 1, hours: 8 } },
        'ha modificato un rapportino', '1 pezzo posato, 8 h, 02/03/2027', 'Data da 01/03/2027 a 02/03/2027',
        'Pezzi posati da 4 a 1', 'Ore da 7,5 a 8'],
    ['entry.updated', { kind: 'cash', before: cash, after: { ...cash, direction: 'out', amountCents: 100 } },
        'ha modificato un movimento di cassa', 'Pagamento, -€ 1,00, 01/03/2027', 'Movimento da Incasso a Pagamento',
        'Importo da € 300,00 a € 1,00'],
    ['entry.updated', { kind: 'safety', before: safety, after: { date, type: 'minor' } },
        'ha modificato un evento di sicurezza', 'Infortunio lieve, -10 punti, 01/03/2027',
        'Evento da Quasi infortunio a Infortunio lieve'],
    ['entry.deleted', { kind: 'cash', before: cash }, 'ha eliminato un movimento di cassa', 'Incasso, +€ 300,00, 01/03/2027'],
    ['entry.invoiced', { kind: 'cost', before: order, after: cost, final: true }, 'ha registrato una fattura a saldo',
        'Materiali, € 1.234,56, 01/03/2027', 'Su un ordine di € 5.000,00'],
    ['entry.invoiced', { kind: 'cost', before: order, after: cost, final: false }, 'ha registrato una fattura di acconto',
        'Materiali, € 1.234,56, 01/03/2027', 'Su un ordine di € 5.000,00'],
    ['entry.updated', { kind: 'cost', before: cost, after: { ...cost, parentId: 'p', final: true, supplier: 'Neri' } },
        'ha modificato un costo', 'Neri, € 1.234,56, 01/03/2027', 'Collegata a un’altra voce', 'Fattura da Acconto a Saldo',
        'Fornitore da — a “Neri”'],
    ['entry.movedOut', { kind: 'cost', before: order, linkedLines: 2 }, 'ha spostato un ordine in un altro progetto',
        'Vetri, € 5.000,00, 01/03/2027', 'Con 2 voci collegate'],
    ['entry.movedIn', { kind: 'log', after: { ...log, people: 2 }, linkedLines: 0 },
        'ha spostato qui un rapportino da un altro progetto', '4 pezzi posati, 15 h, 01/03/2027'],
    ['change.created', { change: { description: 'Persiane', revenueCents: 100, budgetCents: 0, plannedUnits: 2 } },
        'ha aggiunto una variante', 'Persiane', 'Ricavo +€ 1,00 · Pezzi +2'],
    ['change.deleted', { change: { description: 'Meno porte', budgetCents: 100, reduces: true } },
        'ha eliminato una variante', 'Meno porte', 'Budget -€ 1,00'],
    ['import.saved', { rowCount: 1200, actualCents: 100 }, 'ha importato dei costi', '1.200 righe · € 1,00'],
    ['import.undone', { rowCount: 1, actualCents: -100 }, 'ha annullato un’importazione', '1 riga · -€ 1,00'],
    ['alert.acknowledged', { kind: 'delay', severity: 'warning' }, 'ha visto un avviso di ritardo'],
    ['report.exported', { periodFrom: date, periodTo: '2027-03-31' }, 'ha esportato un PDF', 'Periodo: 01/03/2027 – 31/03/2027'],
    ['something.new', {}, 'ha fatto una modifica'],
];

test.each(CASES)('%s reads as Italian (%#)', (action, details, ...[deed, ...facts]) => {
    expect(activityTextOf({ action, actorName: 'Anna', details })).toMatchObject({ sentence: `Anna ${deed}`, facts });
});

test('every action that has a sentence has a case', () => {
    const actions = Object.entries(feeds.activity.actions).flatMap(([subject, verbs]) =>
        Object.keys(verbs).map((verb) => `${subject}.${verb}`),
    );
    expect(CASES.map(([action]) => action)).toEqual(expect.arrayContaining(actions));
});
