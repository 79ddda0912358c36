export default {
    economic: {
        margin: 'Margine a oggi',
        forecastMargin: 'Margine a finire',
        revenue: 'Ricavo a contratto',
        budget: 'Budget dei costi',
        actual: 'Costo effettivo',
        expected: 'Ordinato',
        budgetLeft: 'Budget residuo',
        variance: 'Scostamento',
        forecastCost: 'Costo previsto a finire',
        costPerformance: 'Efficienza dei costi',
        performance: {
            known: 'Lavoro posato ÷ speso',
            noUnits: 'Mancano i pezzi da posare',
            noCosts: 'Ancora nessun costo',
        },
        ofRevenue: '%{share} del ricavo',
        noRevenue: '— nessun ricavo',
        ofBudget: '%{share} del budget',
        noBudget: '— nessun budget',
        againstEstimates: 'Rispetto ai preventivi',
        notBilledYet: 'Non ancora fatturato',
        overBudget: 'Budget superato',
        budgetOf: 'Budget %{amount}',
        budgetUsed: 'Budget usato: %{share}',
        marks: { warning: 'avviso %{share}', critical: 'soglia %{share}' },
        spent: 'Speso',
        left: 'Residuo',
        exceeded: 'Sforato',
        verdicts: {
            noAlerts: 'Nessun avviso',
            nearLimit: 'Budget al limite',
            over: 'Oltre il budget',
            thinMargin: 'Margine basso',
        },
        footnote: 'Importi IVA esclusa. Tocca una cifra per sapere come è calcolata.',
        seeEntries: 'Vedi le voci',
        byCategory: 'Effettivo e preventivo per categoria',
        estimateOf: 'Preventivo %{amount}',
        orderedOf: 'Ordinato %{amount}',
        onEstimate: 'Come da preventivo',
        overEstimate: '%{amount} oltre il preventivo',
        underEstimate: '%{amount} sotto il preventivo',
        coverageNone: 'Ancora nessuna fattura. Indica il preventivo di ogni costo e qui vedrai dove si spende di più.',
        coverage: 'Costi fatturati con un vero preventivo: %{share}.',
        unquoted: 'Senza preventivo: %{amount}, su cui uno sforamento non si vede.',
        unforeseen: 'Imprevisti: %{amount}.',
        labourMissing:
            'Ore di lavoro registrate: %{hours}, ma nessun costo di manodopera. Il margine a oggi è più alto del vero.',
        overruns: 'Gli sforamenti maggiori',
        changes: 'Variazioni di ricavo e budget',
        initial: { revenueCents: 'Ricavo iniziale: %{amount}', budgetCents: 'Budget iniziale: %{amount}' },
        changed: { revenueCents: 'Ricavo da %{from} a %{to}', budgetCents: 'Budget da %{from} a %{to}' },
    },
    notice: {
        and: ' e ',
        open: {
            sentence: 'Di questo passo %{reasons}.',
            overBudget: 'supererai il budget di %{amount}',
            thinMargin: 'il margine scenderà al %{share}, sotto il minimo (%{minimum}%)',
            loss: 'chiuderai in perdita di %{amount}',
        },
        closed: {
            sentence: 'A lavoro finito, contando anche gli ordini, %{reasons}.',
            overBudget: 'il budget è superato di %{amount}',
            thinMargin: 'il margine è al %{share}, sotto il minimo (%{minimum}%)',
            loss: 'la perdita è di %{amount}',
        },
    },
    explain: {
        margin: 'È il ricavo (%{revenue}) meno i costi già fatturati (%{actual}). Parte dall’intero ricavo e scende a ogni fattura: per sapere come finirà il lavoro guarda il margine a finire.',
        forecastMargin:
            'È il ricavo (%{revenue}) meno il costo previsto a finire (%{forecastCost}). L’obiettivo, cioè ricavo meno budget, è %{target}.',
        revenue:
            'È quanto paga il cliente per il lavoro, IVA esclusa. Tolto il budget (%{budget}), resta un margine obiettivo di %{target}. Per una variante, aggiornalo da “Modifica progetto”: la cifra iniziale resta tra le variazioni.',
        budget: 'È quanto hai previsto di spendere in tutto, IVA esclusa. Finora sono fatturati %{actual} e ordinati %{expected}.',
        actual: 'È la somma delle fatture registrate, meno le note di credito. Gli ordini non ancora fatturati (%{expected}) non sono compresi.',
        expected:
            'Sono gli ordini ai fornitori non ancora fatturati. Non toccano il margine a oggi (%{margin}), ma la previsione non scende mai sotto speso più ordinato. Quando arriva la fattura, usa “Registra fattura”.',
        budgetLeft:
            'È il budget (%{budget}) meno il costo effettivo (%{actual}). Tolti anche gli ordini da fatturare (%{expected}), il residuo è %{freeBudget}.',
        variance:
            'È il costo effettivo (%{actual}) meno i preventivi delle stesse voci (%{estimated}). Sopra zero hai speso più del previsto. Un imprevisto conta per intero; un costo senza preventivo non conta.',
        forecastCost: 'È il budget più gli sforamenti già visti, e mai meno di quanto è già speso o ordinato.',
        forecastFrom: {
            budget: 'Finora le fatture non superano i preventivi, quindi il costo previsto resta il budget: %{budget}.',
            overspend:
                'Qui il costo previsto è il budget (%{budget}) più lo sforamento sui preventivi (%{variance}): %{forecastCost}.',
            committed:
                'Qui il costo previsto è quanto è già speso (%{actual}) più quanto è ordinato (%{expected}): %{forecastCost}.',
            completed:
                'Il progetto è completato, quindi il costo finale è lo speso (%{actual}) più gli ordini da fatturare (%{expected}): %{forecastCost}.',
        },
        forecastLimit: 'La previsione non può vedere uno sforamento che non è ancora stato fatturato né ordinato.',
        costPerformance:
            'Confronta il valore del lavoro posato con quanto hai speso. Sotto 1 la spesa corre più della posa: all’inizio è normale, perché i materiali si comprano prima. Non fa scattare avvisi.',
        performanceFrom: {
            known: 'Qui: budget (%{budget}) × avanzamento (%{progress}) ÷ costo effettivo (%{actual}).',
            noUnits: 'Per calcolarla, indica i pezzi da posare in “Modifica progetto”.',
            noCosts: 'Si calcola dalla prima fattura.',
        },
    },
    effect: {
        subjects: {
            billed: 'Con questo costo',
            expected: 'Con questo ordine',
            credit: 'Con questa nota di credito',
            change: 'Con questa modifica',
            invoice: 'Con questa fattura',
        },
        over: '%{subject} superi il budget di %{amount}',
        stillOver: '%{subject} resti oltre il budget di %{amount}',
        overWithOrders: '%{subject}, contando gli ordini, superi il budget di %{amount}',
        within: '%{subject} sei al %{used} del budget: restano %{left}',
        free: '%{subject} restano da impegnare %{left}',
        forecast: 'Margine a finire: %{amount}',
    },
};
