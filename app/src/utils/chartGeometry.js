// Where everything of a line chart goes. It draws nothing, so the screen and the PDF show the same chart.
import { showEuroBriefly } from '../../../domain/display';

export const AXIS_FONT_SIZE = 11;

const CHARACTER_WIDTH = AXIS_FONT_SIZE * 0.6;
const INSETS = { top: 10, right: 4, bottom: 26 };
const LABEL_GAP = 8;
const TICK_INTERVALS = 4;
const SMALLEST_SPAN_CENTS = 400;
const MIN_DOT_SPACING = 14;

const textWidthOf = (labels) => Math.max(...labels.map((label) => label.length)) * CHARACTER_WIDTH;

// The axis always includes zero: a margin is read by its distance from a loss.
const ticksFor = (values) => {
    const [low, high] = [Math.min(0, ...values), Math.max(0, ...values)];
    const roughStep = Math.max(high - low, SMALLEST_SPAN_CENTS) / TICK_INTERVALS;
    const magnitude = 10 ** Math.floor(Math.log10(roughStep));
    const step = magnitude * [1, 2, 3, 4, 5, 10].find((multiple) => multiple * magnitude >= roughStep);
    const first = Math.floor(low / step);
    const last = Math.max(Math.ceil(high / step), first + 1);
    return Array.from({ length: last - first + 1 }, (_, index) => (first + index) * step);
};

const pathThrough = (points) =>
    points.map(({ x, y }, index) => `${index ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`).join('');

/**
 * `chart` is `{ points: [{ label }], lines: [{ values }] }` with at least one point, in cents.
 * Lines come back with their other fields and their place.
 */
export const chartGeometryOf = ({ points, lines }, { width, height }) => {
    const tickValues = ticksFor(lines.flatMap((line) => line.values));
    const tickLabels = tickValues.map(showEuroBriefly);
    const plot = {
        left: textWidthOf(tickLabels) + LABEL_GAP,
        right: width - INSETS.right,
        top: INSETS.top,
        bottom: height - INSETS.bottom,
    };
    const [low, high] = [tickValues[0], tickValues.at(-1)];
    const yOf = (cents) => plot.bottom - ((cents - low) / (high - low)) * (plot.bottom - plot.top);
    const band = (plot.right - plot.left) / points.length;
    const xOf = (index) => plot.left + band * (index + 0.5);

    const labelWidth = textWidthOf(points.map((point) => point.label));
    const lastIndex = points.length - 1;
    // The last label is pulled in from the edge, towards its neighbour.
    const pulledIn = Math.max(0, xOf(lastIndex) + labelWidth / 2 - width);
    const labelEvery = Math.ceil((labelWidth + pulledIn + LABEL_GAP * 2) / band);

    return {
        plot,
        band,
        xOf,
        indexAt: (x) => Math.min(lastIndex, Math.max(0, Math.floor((x - plot.left) / band))),
        ticks: tickValues.map((value, index) => ({
            y: yOf(value),
            label: tickLabels[index],
            labelX: plot.left - LABEL_GAP,
            labelY: yOf(value) + AXIS_FONT_SIZE / 3,
            isZero: value === 0,
        })),
        // Counted back from the last point, which is the one people look for.
        labels: points
            .map(({ label }, index) => ({
                label,
                index,
                x: Math.min(xOf(index), width - labelWidth / 2),
                y: height - LABEL_GAP,
            }))
            .filter(({ index }) => (lastIndex - index) % labelEvery === 0),
        lines: lines.map((line) => {
            const places = line.values.map((value, index) => ({ x: xOf(index), y: yOf(value) }));
            return {
                ...line,
                places,
                path: pathThrough(places),
                dots: band >= MIN_DOT_SPACING ? places : places.slice(-1),
            };
        }),
    };
};
