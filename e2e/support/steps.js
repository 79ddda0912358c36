// What a person does in the app, in the app's own words. Screens under the top one stay in the page, hence `visible`.
import { expect } from '@playwright/test';

export const button = (scope, name) => scope.getByRole('button', { name, exact: typeof name === 'string' });

export const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });

export const text = (scope, content) => scope.getByText(content).filter({ visible: true }).first();

export const heading = (page, name) => page.getByRole('heading', { name, exact: true });

export const tab = (page, name) => page.getByRole('tab', { name });

export const radio = (scope, name) => scope.getByRole('radio', { name, exact: true });

export const choose = (scope, name) => radio(scope, name).click();

export const dialog = (page) => page.getByRole('dialog').last();

export const economicTile = (page) => page.getByRole('region', { name: 'Economia' });

export const kpiTile = (page, name) => button(page, new RegExp(`^${name} .*(giorn|ora|Saldo|Mancano)`));

export const alertCard = (page, name) => page.getByRole('article', { name, exact: true });

export const fill = async (page, values) => {
    for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
};

export const COST_AMOUNT = 'Importo fatturato, IVA esclusa';
export const ORDER_AMOUNT = 'Importo ordinato, IVA esclusa';

export const startEntry = async (page, kind) => {
    await button(page, 'Aggiungi registrazione').click();
    if (kind) await tab(page, kind).click();
};

export const saveForm = async (page, label = 'Salva') => {
    await button(page, label).click();
    await expect(button(page, 'Salva')).toBeHidden();
};

/** `kind` is a segment of the form, `choices` the chips to tap, and the rest what to type by label. */
export const addEntry = async (page, { kind, choices = [], ...typed }) => {
    await startEntry(page, kind);
    for (const choice of choices) await choose(page, choice);
    await fill(page, typed);
    await saveForm(page);
};

export const projectAction = async (page, name) => {
    await button(page, 'Azioni sul progetto').click();
    await button(dialog(page), name).click();
};

export const goBack = (page) => button(page, 'Indietro').click();

/** From here on requests work, but the device hears no event. */
export const cutSocket = async (page) => {
    await page.routeWebSocket(/\/ws/, () => {});
    await page.reload();
};

export const SEARCH_PROJECTS = 'Cerca progetto o cliente';

export const projectCards = (page) => button(page, /Tempo .* Avvisi \d+$/);

export const toggle = (page, name) => page.getByRole('switch', { name }).click();
