import { fileURLToPath } from 'node:url';
import { expect } from '@playwright/test';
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

const READER_MODULES = { unpdf: '/unpdf.js', 'unpdf/pdfjs': '/pdfjs.js' };

// unpdf needs a newer JavaScript than Node 20 has, so it runs in the browser, from node_modules.
const textByPage = async (reader, origin, pdf) => {
    for (const [name, url] of Object.entries(READER_MODULES)) {
        await reader.route(origin + url, (route) => route.fulfill({ path: fileURLToPath(import.meta.resolve(name)) }));
    }
    const body = `<script type="importmap">${JSON.stringify({ imports: READER_MODULES })}</script>`;
    await reader.route(`${origin}/reader`, (route) => route.fulfill({ contentType: 'text/html', body }));
    await reader.goto(`${origin}/reader`);
    return reader.evaluate(
        async (bytes) => (await (await import('unpdf')).extractText(bytes)).text,
        new Uint8Array(pdf),
    );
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

    const text = await textByPage(paper, new URL(page.url()).origin, pdf);
    await paper.close();
    const pages = text.map((content) => content.replace(/\s+/g, ' '));
    return { html, pdf, pages, words: pages.join(' ') };
};
