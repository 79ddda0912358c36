// A .p7m file is a CMS SignedData envelope (RFC 5652) around the invoice. The signature is not checked.
import { fromBER } from 'asn1js';
import { IMPORT_LIMITS } from '../../../domain/imports/limits.js';
import { Unreadable } from './faults.js';

const SIGNED_DATA = Buffer.from('06092a864886f70d010702', 'hex');

// Some signers cut the content into pieces of 1,000 bytes, each a node.
const OPTIONS = { maxContentLength: IMPORT_LIMITS.fileBytes, maxNodes: 30_000, parseEmbedded: false, copyInput: false };

const isBinaryEnvelope = (bytes) => bytes.subarray(0, 20).includes(SIGNED_DATA);

const fromBase64 = (bytes) => Buffer.from(bytes.toString('latin1').replace(/-----[A-Z\d ]+-----/g, ''), 'base64');

export const isEnvelope = (bytes) => isBinaryEnvelope(bytes) || isBinaryEnvelope(fromBase64(bytes.subarray(0, 100)));

const partOf = (node, index) => node?.valueBlock.value?.[index];

const piecesOf = ({ idBlock, valueBlock }) =>
    idBlock.isConstructed ? valueBlock.value.flatMap(piecesOf) : [valueBlock.valueHexView];

export function contentOfEnvelope(bytes) {
    const { offset, result } = fromBER(isBinaryEnvelope(bytes) ? bytes : fromBase64(bytes), OPTIONS);
    // ContentInfo → content → SignedData → encapContentInfo → eContent → its octets.
    const content = offset !== -1 && [1, 0, 2, 1, 0].reduce(partOf, result);
    if (!content) throw new Unreadable('La busta firmata è danneggiata o vuota: scarica di nuovo il file');
    return Buffer.concat(piecesOf(content));
}
