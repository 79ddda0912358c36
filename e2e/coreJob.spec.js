import { expect, test } from './support/fixtures.js';
import {
    addEntry,
    alertCard,
    button,
    COST_AMOUNT,
    dialog,
    economicTile,
    fill,
    goBack,
    kpiTile,
    tab,
    text,
} from './support/steps.js';

test('checks 1-4: a new account makes a team and a project, and budget alerts follow its costs', async ({
    openDevice,
}) => {
    const page = await openDevice();

    await test.step('1: a new team has no projects and a Create button', async () => {
        await tab(page, 'Registrati').click();
        await fill(page, {
            'Nome e cognome': 'Anna Rossi',
            'E-mail': ' Anna.Rossi@Example.com ',
            Password: 'finestre in pvc',
        });
        await button(page, 'Crea account').click();
        await button(page, 'Non ora').click();
        await expect(text(page, 'Nessun team')).toBeVisible();
        await button(page, 'Crea team').click();
        await fill(page, { 'Nome del team': 'Cantiere Nord' });
        await button(page, 'Crea team').click();
        await expect(text(page, 'Nessun progetto')).toBeVisible();
    });

    await test.step('2: a new project shows 0% time and its whole revenue as margin', async () => {
        await button(page, 'Crea progetto').click();
        await fill(page, {
            'Nome del progetto': 'Villa Bianchi',
            'Budget dei costi': '10.000',
            'Ricavo a contratto': '14.000',
            'Data di inizio': '1/3/2027',
            'Data di consegna': '15/03/2027',
        });
        await button(page, 'Crea progetto').click();
        await expect(kpiTile(page, 'Tempo')).toContainText('0%Tempo trascorso: 0 di 11 giorni');
        await expect(button(economicTile(page), /^Margine a oggi/)).toContainText('€ 14.000,00');
    });

    await test.step('3: a warning, then a critical alert in its place', async () => {
        await addEntry(page, { [COST_AMOUNT]: '9.500' });
        await expect(alertCard(page, 'Budget')).toContainText('AttenzioneBudget usato al 95%: restano € 500,00');
        await expect(text(page, 'A rischio')).toBeVisible();
        await addEntry(page, { [COST_AMOUNT]: '600' });
        await expect(alertCard(page, 'Budget')).toContainText('CriticoBudget superato di € 100,00 (101%)');
        await goBack(page);
        await expect(button(page, /^Villa Bianchi/)).toContainText('Critico');
    });

    await test.step('4: deleting the second cost brings the warning back', async () => {
        await button(page, /^Villa Bianchi/).click();
        await button(page, /^Speso/).click();
        await button(page, /€.600,00/).click();
        await button(page, 'Elimina registrazione').click();
        await button(dialog(page), 'Elimina').click();
        await expect(page.getByRole('article')).toHaveCount(1);
        await goBack(page);
        await expect(alertCard(page, 'Budget')).toContainText('AttenzioneBudget usato al 95%');
    });
});
