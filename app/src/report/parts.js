// The report's small building blocks.
import { splitAroundAmounts } from '../../../domain/display';
import { LIGHT_COLORS as colors } from '../constants/colors';
import { html } from './html';

/** A block that is never split between pages. */
export const section = (title, content, look) =>
    html`<section class="${look}">${title && html`<h2>${title}</h2>`}${content}</section>`;

const withWholeAmounts = (text) => splitAroundAmounts(text, (amount) => html`<span class="whole">${amount}</span>`);

export const note = (text) => text && html`<small>${withWholeAmounts(text)}</small>`;

export const toned = (tone, text) => (tone ? html`<span class="${tone}">${text}</span>` : text);

export const warning = (text) => html`<p class="box warn">${withWholeAmounts(text)}</p>`;

export const tile = ({ label, value, caption, tone }) =>
    html`<div class="box ${tone}">${label}<b class="big">${value}</b>${note(caption)}</div>`;

export const fact = ({ label, value, caption, tone }) =>
    html`<div class="spread ruled">
        <div>${label}${note(caption)}</div>
        <b class="figure ${tone}">${value}</b>
    </div>`;

const MARK_OVERHANG = 2;

/** `segments` (`{ pct, color }`) lie end to end on a track; `marks` (`{ at, color }`) stand across it. */
export const bar = (segments, { height = 8, marks = [], track = 'border' } = {}) => {
    const startOf = (index) => segments.slice(0, index).reduce((sum, { pct }) => sum + pct, 0);
    const overhang = marks.length > 0 ? MARK_OVERHANG : 0;
    const strip = (start, pct, color) =>
        html`<rect x="${start}%" y="${overhang}" width="${pct}%" height="${height}" fill="${colors[color]}" />`;
    return html`<svg width="100%" height="${height + 2 * overhang}">
        ${track && strip(0, 100, track)} ${segments.map(({ pct, color }, index) => strip(startOf(index), pct, color))}
        ${marks.map(
            ({ at, color }) =>
                html`<rect x="${at}%" width="2" height="100%" transform="translate(-2)" fill="${colors[color]}" />`,
        )}
    </svg>`;
};

/** Each of `items` is `{ name, value, color, dash, thickness }`. */
export const legend = (items) =>
    html`<div class="keys">
        ${items.map(
            ({ name, value, color, dash = 'none', thickness = 2, length = 18 }) =>
                html`<div>
                    <svg width="${length}" height="10">
                        <path
                            d="M0 5h${length}"
                            stroke="${colors[color]}"
                            stroke-width="${thickness}"
                            stroke-dasharray="${dash}"
                        />
                    </svg>
                    ${name} <b>${value}</b>
                </div>`,
        )}
    </div>`;
