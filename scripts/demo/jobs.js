// The demo's jobs. Days count from today, amounts are in euros, and `pace` is the fitting's speed against its plan.
const cents = (euros) => Math.round(euros * 100);

const plan = (revenue, budget) => ({ revenueCents: cents(revenue), budgetCents: cents(budget) });

const invoice = (category, description, estimate, actual) => ({
    kind: 'cost',
    category,
    description,
    estimatedCents: cents(estimate),
    actualCents: cents(actual),
});
const order = (category, description, amount) => invoice(category, description, amount, 0);
const unforeseen = (category, description, amount) => invoice(category, description, 0, amount);
const creditNote = (category, description, amount) => ({ ...invoice(category, description, 0, amount), credit: true });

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
        [-6, invoice('labour', 'Posa del piano terra', 4_200, 3_980)],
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
        [-47, creditNote('material', 'Reso di quattro ante fuori misura', 1_260)],
        [-41, unforeseen('subcontract', 'Ripristino di spallette ammalorate', 4_850)],
        [-38, safety('near_miss', 'Anta scivolata dal carrello, nessun ferito')],
        [-33, { changes: plan(136_500, 104_000) }],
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
    },
    days: { start: -160, fitting: -115, due: -98 },
    pace: 1.1,
    sharedWith: ['editor'],
    events: [
        [-157, receipt('Acconto 50% alla firma', 22_265)],
        [-130, invoice('material', 'Portoni sezionali e cancello', 17_500, 17_180)],
        [-120, payment('Portoni e cancello', 20_959.6)],
        [-116, invoice('transport', 'Trasporto con gru', 1_300, 1_420)],
        [-102, invoice('subcontract', 'Automazioni e collaudo', 2_800, 2_800)],
        [-99, invoice('labour', 'Montaggio', 4_600, 4_350)],
        [-98, { move: 'complete' }],
        [-80, receipt('Saldo a collaudo', 22_265)],
        [-76, payment('Montaggio, gru ed elettricista', 9_498.4)],
        [-70, { move: 'archive' }],
    ],
};

export const JOBS = [healthy, overrunning, lateAndShortOfCash, archived];
