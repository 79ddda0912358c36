import AxeBuilder from '@axe-core/playwright';

// The two functions below run in the page.

/** The browser's nearest thing to a phone's larger text setting. */
export const enlargeText = (factor) => {
    const texts = [...document.querySelectorAll('[dir=auto]:not([aria-hidden]), input, textarea')];
    const sizes = texts
        .map((element) => getComputedStyle(element))
        .map(({ fontSize, lineHeight }) => [fontSize, lineHeight].map(parseFloat));
    texts.forEach((element, index) => {
        const [fontSize, lineHeight] = sizes[index];
        element.style.fontSize = `${fontSize * factor}px`;
        element.style.lineHeight = `${lineHeight * factor}px`;
    });
};

const layoutFaults = () => {
    const CONTROLS =
        'input:not([type=date]), textarea, button, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';
    const RAW_TEXT =
        /\[missing|undefined|NaN|\bnull\b|Infinity|%\{|\b[a-z]+_[a-z]+\b|\b(owner|admin|editor|viewer|warning|critical|material|labour)\b/;
    const isShown = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');
    const shown = (selector) => [...document.querySelectorAll(selector)].filter(isShown);
    const nameOf = (element) => (element.ariaLabel ?? element.textContent).slice(0, 60);
    const isSmall = (element) => element.offsetWidth < 44 || element.offsetHeight < 44;
    const spills = (element) => {
        const own = element.getBoundingClientRect();
        const frame = element
            .closest('[role=button], [role=tab], [role=article], [role=region], button, body')
            .getBoundingClientRect();
        return own.left < frame.left - 1 || own.right > Math.min(frame.right, innerWidth) + 1;
    };
    const texts = shown('[dir=auto]');
    return [
        ...shown(CONTROLS)
            .filter(isSmall)
            .map((control) => `small target: ${nameOf(control)}`),
        ...texts.filter(spills).map((text) => `spills: ${nameOf(text)}`),
        ...texts.filter((text) => RAW_TEXT.test(text.textContent)).map((text) => `raw text: ${nameOf(text)}`),
    ];
};

export const layoutFaultsOf = (page) => page.evaluate(layoutFaults);

export const accessFaultsOf = async (page) => {
    const { violations } = await new AxeBuilder({ page })
        .options({ resultTypes: ['violations'] })
        .setLegacyMode()
        .analyze();
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
            nodes.map(({ html, any }) => `${id}: ${any[0]?.message ?? ''} ${html.slice(0, 200)}`),
        );
};
