// The demo's jobs. Days count from today, amounts are in euros, `pace` is the fitting's speed against its plan,
// and `people` the size of the crew where it is not the two that were planned.
const cents = (euros) => Math.round(euros * 100);

const plan = (revenue, budget) => ({ revenueCents: cents(revenue), budgetCents: cents(budget) });

const split = (budgets) => Object.fromEntries(Object.entries(budgets).map(([name, euros]) => [name, cents(euros)]));

const invoice = (category, description, estimate, actual, more) => ({
    kind: 'cost',
    category,
    description,
    estimatedCents: estimate === null ? null : cents(estimate),
    actualCents: cents(actual),
    ...more,
});
const order = (category, description, amount, more) => invoice(category, description, amount, 0, more);
const unforeseen = (category, description, amount) => invoice(category, description, 0, amount);

// `under` is the description of the line that this one points to.
const linked = (fields) => (under, description, amount, documentNumber) =>
    invoice(undefined, description, null, amount, { under, documentNumber, ...fields });
const [deposit, finalInvoice, creditNote] = [{}, { final: true }, { credit: true }].map(linked);

const movement = (direction) => (description, amount) => ({
    kind: 'cash',
    direction,
    description,
    amountCents: cents(amount),
});
const [receipt, payment] = ['in', 'out'].map(movement);

const safety = (type, notes) => ({ kind: 'safety', type, notes });

const healthy = {
    project: {
        name: 'Villa Moretti',
        client: 'Famiglia Moretti',
        category: 'wood',
        siteType: 'renovation',
        plannedUnits: 38,
        ...plan(58_400, 42_000),
        hourlyCostCents: cents(24),
    },
    days: { start: -75, fitting: -18, due: 24 },
    pace: 1.06,
    sharedWith: ['editor', 'viewer'],
    events: [
        [-73, receipt('Acconto 30% alla firma', 19_272)],
        [-70, invoice('other', 'Rilievo e disegni esecutivi', 900, 850)],
        [-52, invoice('material', 'Finestre in rovere lamellare', 19_800, 19_340)],
        [-45, payment('Falegnameria, finestre', 15_000)],
        [-34, invoice('material', 'Vetrocamere basso emissive', 6_200, 6_285.4)],
        [-24, receipt('Secondo acconto a merce pronta', 25_696)],
        [-22, payment('Saldo finestre e vetri', 16_262.99)],
        [-20, invoice('transport', 'Consegna in cantiere', 750, 720)],
        [-12, safety('inspection_ok', 'Ponteggio e DPI in ordine')],
        [-4, order('material', 'Persiane e ferramenta', 4_300)],
        [-3, payment('Squadra di posa', 3_980)],
    ],
};

const overrunning = {
    project: {
        name: 'Condominio Aurora',
        client: 'Amministrazione Bellini',
        category: 'pvc',
        siteType: 'residential',
        plannedUnits: 144,
        ...plan(128_000, 98_000),
    },
    days: { start: -130, fitting: -56, due: 22 },
    pace: 1.02,
    sharedWith: ['editor', 'viewer'],
    events: [
        [-127, receipt('Acconto 30% alla firma', 42_240)],
        [-122, invoice('other', 'Rilievi e pratica energetica', 2_400, 2_400)],
        [-98, invoice('material', 'Serramenti in PVC, scala A', 24_500, 26_180)],
        [-84, payment('Serramenti, scala A', 31_939.6)],
        [-70, invoice('material', 'Serramenti in PVC, scala B', 24_500, 27_420.5)],
        [-62, receipt('Primo stato di avanzamento', 49_280)],
        [-58, invoice('transport', 'Trasporto e autoscala', 2_200, 2_640)],
        [-50, payment('Serramenti, scala B', 33_453.01)],
        [-47, creditNote('Serramenti in PVC, scala B', 'Reso di quattro ante fuori misura', 1_260, 'NC 14')],
        [-41, unforeseen('subcontract', 'Ripristino di spallette ammalorate', 4_850)],
        [-38, safety('near_miss', 'Anta scivolata dal carrello, nessun ferito')],
        [-33, { change: { description: 'Tapparelle motorizzate', ...plan(8_500, 6_000) } }],
        [-32, { change: { description: 'Spallette ammalorate', ...plan(2_000, 1_500), covers: true } }],
        [-30, invoice('labour', 'Posa della scala A', 11_000, 12_150)],
        [-26, payment('Squadra di posa e muratore', 18_067)],
        [-19, invoice('material', 'Variante: tapparelle motorizzate', 6_000, 6_000)],
        [-15, receipt('Secondo stato di avanzamento', 28_160)],
        [-11, order('material', 'Cassonetti coibentati, scala B', 7_400)],
        [-9, order('subcontract', 'Smaltimento dei vecchi infissi', 3_200)],
        [-5, invoice('labour', 'Posa della scala B, primi piani', 7_500, 8_320)],
        [-2, invoice('subcontract', 'Cappotto attorno ai vani', 6_800, 7_150)],
    ],
};

// By the margin of today this is the firm's best job. Its orders and its hours say otherwise.
const fading = {
    project: {
        name: 'Residenza Le Magnolie',
        client: 'Immobiliare Ticino',
        category: 'aluminium',
        siteType: 'residential',
        plannedUnits: 60,
        ...plan(96_000, 72_000),
        categoryBudgets: split({
            material: 46_000,
            labour: 17_000,
            subcontract: 5_000,
            transport: 2_000,
            other: 2_000,
        }),
        hourlyCostCents: cents(28),
    },
    days: { start: -80, fitting: -20, due: 32, entriesUntil: 120 },
    pace: 1.02,
    people: 3,
    sharedWith: ['editor'],
    events: [
        [-78, receipt('Acconto 30% alla firma', 31_680)],
        [-74, invoice('other', 'Rilievo e disegni', 1_400, 1_400, { supplier: 'Studio Tecnico Riva' })],
        [
            -62,
            order('material', 'Serramenti in alluminio', 39_500, {
                quotedCents: cents(36_000),
                supplier: 'Alluminio Nord',
            }),
        ],
        [-55, deposit('Serramenti in alluminio', 'Acconto 30%', 11_850, 'FT 212')],
        [-50, payment('Acconto sui serramenti', 14_457)],
        [-40, order('transport', 'Trasporto e autoscala', 1_900, { supplier: 'Trasporti Sala' })],
        [
            -28,
            {
                change: {
                    description: 'Zanzariere al piano terra',
                    revenueCents: cents(3_200),
                    categoryBudgets: split({ material: 2_100 }),
                },
            },
        ],
        [-21, finalInvoice('Trasporto e autoscala', 'Trasporto e autoscala', 2_050, '88/T')],
        [-4, order('material', 'Vetri acustici', 10_800, { quotedCents: cents(9_600), supplier: 'Vetreria Lariana' })],
    ],
};

const lateAndShortOfCash = {
    project: {
        name: 'Scuola primaria Rodari',
        client: 'Comune di Valverde',
        category: 'aluminium',
        siteType: 'public',
        plannedUnits: 72,
        ...plan(94_000, 73_500),
    },
    days: { start: -95, fitting: -35, due: 20 },
    pace: 0.72,
    sharedWith: ['editor'],
    events: [
        [-90, receipt('Anticipazione 20%', 18_800)],
        [-86, invoice('other', 'Piano di sicurezza e polizze', 1_800, 1_800)],
        [-80, payment('Polizze e oneri', 1_800)],
        [-60, invoice('material', 'Profili a taglio termico', 27_000, 26_750)],
        [-48, payment('Acconto sui profili', 12_000)],
        [-40, invoice('material', 'Vetri stratificati di sicurezza', 13_500, 13_900)],
        [-36, invoice('transport', 'Trasporto e piattaforma aerea', 2_600, 2_600)],
        [-21, safety('minor', 'Piccolo taglio, medicato sul posto')],
        [-16, payment('Saldo dei profili', 20_635)],
        [-10, invoice('labour', 'Posa delle aule al piano terra', 7_800, 8_150)],
        [-8, safety('inspection_ok', 'Sopralluogo del coordinatore')],
        [-4, order('material', 'Maniglioni antipanico', 2_900)],
    ],
};

const archived = {
    project: {
        name: 'Capannone Logistica Padana',
        client: 'Logistica Padana S.r.l.',
        category: 'doors_gates',
        siteType: 'industrial',
        plannedUnits: 12,
        ...plan(36_500, 27_000),
        categoryBudgets: split({ material: 17_500, labour: 5_400, subcontract: 2_800, transport: 1_300 }),
        hourlyCostCents: cents(24),
    },
    days: { start: -160, fitting: -115, due: -98, entriesUntil: -30 },
    pace: 1.1,
    sharedWith: ['editor'],
    events: [
        [-157, receipt('Acconto 50% alla firma', 22_265)],
        [-130, invoice('material', 'Portoni sezionali e cancello', 17_500, 17_180)],
        [-120, payment('Portoni e cancello', 20_959.6)],
        [-116, invoice('transport', 'Trasporto con gru', 1_300, 1_420)],
        [-102, invoice('subcontract', 'Automazioni e collaudo', 2_800, 2_800)],
        [-98, { move: 'complete' }],
        [-38, receipt('Saldo a 60 giorni', 22_265)],
        [-37, payment('Montaggio, gru ed elettricista', 9_498.4)],
        [-35, { move: 'archive' }],
    ],
};

export const JOBS = [healthy, overrunning, fading, lateAndShortOfCash, archived];
