// Search ignores letter case, accents, apostrophes, the kind of space and the order of words.
import { COST_CATEGORY_NAMES } from './vocabulary.js';

const APOSTROPHES = /['’‘`´ʼ]/g;
// More words than this narrow nothing further.
const WORDS_SOUGHT = 8;

export const foldedForSearch = (text) =>
    text
        .replace(APOSTROPHES, '')
        .normalize('NFKD')
        .replace(/[\p{M}\p{Cf}]/gu, '')
        .toLowerCase()
        .replace(/\s+/g, ' ')
        .trim();

/** The folded words that a text must all contain. An apostrophe parts them, so "sant'anna" finds "Sant Anna" too. */
export const wordsSoughtIn = (query) =>
    foldedForSearch(query.replace(APOSTROPHES, ' '))
        .split(' ')
        .filter(Boolean)
        .sort((a, b) => b.length - a.length)
        .slice(0, WORDS_SOUGHT);

const searchTextOf = (...texts) => foldedForSearch(texts.filter(Boolean).join(' '));

export const projectSearchTextOf = ({ name, client }) => searchTextOf(name, client);

export const entrySearchTextOf = ({ description, notes, supplier, documentNumber, category }) =>
    searchTextOf(description, notes, supplier, documentNumber, COST_CATEGORY_NAMES[category]);

export const isFoundBy = (query, searchText) => wordsSoughtIn(query).every((word) => searchText.includes(word));
