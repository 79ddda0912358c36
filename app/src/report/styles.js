import { LIGHT_COLORS as colors } from '../constants/colors';
import { t } from '../locales';
import { html } from './html';
import { PAPER, TABLE_LINE } from './paper';

// Every report gets the same sheet, so its class names say how things look and never what they are about.
// WebKit knows only the older `page-break-` properties, and leaves the page's footer out.
// prettier-ignore
export const stylesOf = (footer) => html`<style>
    @page {
        size: A4;
        margin: ${PAPER.border}pt;
        @bottom-left { content: "${footer}"; font: 700 9px sans-serif; color: ${colors.bad}; }
        @bottom-right {
            content: "${t('report.page')} " counter(page) " ${t('report.pageOf')} " counter(pages);
            font: 9px sans-serif;
            color: ${colors.muted};
        }
    }
    * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body {
        font: 11px/16px -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif;
        color: ${colors.text};
        overflow-wrap: anywhere;
        -webkit-text-size-adjust: none;
    }
    header { padding: 18px 20px; border-radius: 14px; background: ${colors.primary}; color: ${colors.onPrimary}; }
    header small { color: ${colors.primarySoft}; }
    h1 { padding: 8px 0 2px; font-size: 23px; line-height: 28px; letter-spacing: -0.3px; }
    h2 { padding-bottom: 8px; font-size: 14px; line-height: 18px; color: ${colors.primary}; }
    section { padding-top: 18px; page-break-inside: avoid; }
    section > * + *, .stack > * + * { margin-top: 8px; }
    section > h2 + * { margin-top: 0; }
    small { display: block; font-size: 9.5px; line-height: ${TABLE_LINE.height}px; color: ${colors.muted}; font-weight: 400; }
    svg { display: block; }
    .row { display: flex; }
    .row > * { flex: 1 1 0; }
    .row > * + * { margin-left: 8px; }
    .row.loose > * + * { margin-left: 24px; }
    .row.fitted > * { flex-basis: auto; }
    .spread { display: flex; justify-content: space-between; align-items: baseline; }
    .ruled { padding: 3px 0; border-bottom: 1px solid ${colors.border}; }
    .lead { padding-bottom: 12px; font-size: 13px; }
    .stamp { padding: 3px 10px; border-radius: 11px; background: ${colors.warnSoft}; color: ${colors.warn}; white-space: nowrap; }
    .box { padding: 9px 11px; border-radius: 10px; background: ${colors.sunken}; }
    .box.primary { background: ${colors.primarySoft}; }
    .box.good { background: ${colors.goodSoft}; }
    .box.warn { background: ${colors.warnSoft}; }
    .box.bad { background: ${colors.badSoft}; }
    .big { display: block; font-size: 17px; line-height: 24px; white-space: nowrap; }
    .figure { padding-left: 10px; text-align: right; white-space: nowrap; }
    .whole { white-space: nowrap; }
    .aside { padding-top: 4px; text-align: right; }
    .overleaf { page-break-before: always; }
    .primary { color: ${colors.primary}; }
    .good { color: ${colors.good}; }
    .warn { color: ${colors.warn}; }
    .bad { color: ${colors.bad}; }
    .keys { display: flex; flex-wrap: wrap; }
    .keys > * { padding-right: 18px; white-space: nowrap; }
    .keys svg { display: inline-block; vertical-align: middle; }
    td svg { margin-top: 1px; }
    table { width: 100%; border-collapse: collapse; font-size: 10.5px; line-height: ${TABLE_LINE.height}px; }
    tr { page-break-inside: avoid; }
    th, td { padding: ${TABLE_LINE.padding}px 6px; border-bottom: 1px solid ${colors.border}; text-align: left; vertical-align: top; }
    th { background: ${colors.primarySoft}; color: ${colors.primary}; }
    th, td:first-child { white-space: nowrap; }
    .wide { width: 100%; }
    .sum { font-weight: 700; background: ${colors.sunken}; }
</style>`;
