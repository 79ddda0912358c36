import ImportPasteScreen from '../screens/ImportPasteScreen';
import ImportReviewScreen from '../screens/ImportReviewScreen';
import ImportRowScreen from '../screens/ImportRowScreen';
import ImportSaveScreen from '../screens/ImportSaveScreen';
import ImportScreen from '../screens/ImportScreen';
import ImportSplitScreen from '../screens/ImportSplitScreen';
import VatNumberScreen from '../screens/VatNumberScreen';

export const IMPORT_ROUTES = [
    { name: 'Import', getComponent: () => ImportScreen, path: 'team/:teamId/importa' },
    { name: 'ImportPaste', getComponent: () => ImportPasteScreen, path: 'team/:teamId/importa/incolla' },
    { name: 'ImportReview', getComponent: () => ImportReviewScreen, path: 'team/:teamId/importa/controllo' },
    { name: 'ImportRow', getComponent: () => ImportRowScreen, path: 'team/:teamId/importa/riga/:rowKey' },
    { name: 'ImportSplit', getComponent: () => ImportSplitScreen, path: 'team/:teamId/importa/dividi/:rowKey' },
    { name: 'ImportSave', getComponent: () => ImportSaveScreen, path: 'team/:teamId/importa/conferma' },
    { name: 'VatNumber', getComponent: () => VatNumberScreen, path: 'team/:teamId/partita-iva' },
];
