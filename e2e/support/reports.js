import { expect } from '@playwright/test';
import { extractText } from 'unpdf';
import { button } from './steps.js';

// Runs in the page. The browser's print dialog cannot be driven, so what it would have been given is kept instead.
const catchPrinting = () => {
    const { get } = Object.getOwnPropertyDescriptor(HTMLIFrameElement.prototype, 'contentWindow');
    window.printed = null;
    Object.defineProperty(HTMLIFrameElement.prototype, 'contentWindow', {
        configurable: true,
        get() {
            const frame = get.call(this);
            frame.print = () => (window.printed = `<!DOCTYPE html>${frame.document.documentElement.outerHTML}`);
            return frame;
        },
    });
};

/** Presses the button, and prints what the app printed: `{ html, pdf, pages, words }`, with each page's text. */
export const printReport = async (page, label = 'Crea il PDF') => {
    await page.evaluate(catchPrinting);
    await button(page, label).click();
    const html = await (await page.waitForFunction(() => window.printed)).jsonValue();

    const paper = await page.context().newPage();
    const requests = [];
    paper.on('request', (request) => requests.push(request.url()));
    await paper.setContent(html);
    const pdf = await paper.pdf({ preferCSSPageSize: true });
    expect(requests).toEqual([]);

    const text = (await extractText(new Uint8Array(pdf))).text;
    await paper.close();
    const pages = text.map((content) => content.replace(/\s+/g, ' '));
    return { html, pdf, pages, words: pages.join(' ') };
};
