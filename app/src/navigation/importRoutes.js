export const IMPORT_ROUTES = [
    { name: 'Import', getComponent: () => require('../screens/ImportScreen').default, path: 'team/:teamId/importa' },
    {
        name: 'ImportPaste',
        getComponent: () => require('../screens/ImportPasteScreen').default,
        path: 'team/:teamId/importa/incolla',
    },
    {
        name: 'ImportReview',
        getComponent: () => require('../screens/ImportReviewScreen').default,
        path: 'team/:teamId/importa/controllo',
    },
    {
        name: 'ImportRow',
        getComponent: () => require('../screens/ImportRowScreen').default,
        path: 'team/:teamId/importa/riga/:rowKey',
    },
    {
        name: 'ImportSplit',
        getComponent: () => require('../screens/ImportSplitScreen').default,
        path: 'team/:teamId/importa/dividi/:rowKey',
    },
    {
        name: 'ImportSave',
        getComponent: () => require('../screens/ImportSaveScreen').default,
        path: 'team/:teamId/importa/conferma',
    },
    {
        name: 'VatNumber',
        getComponent: () => require('../screens/VatNumberScreen').default,
        path: 'team/:teamId/partita-iva',
    },
];
