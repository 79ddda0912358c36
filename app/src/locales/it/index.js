import account from './account';
import common from './common';
import economic from './economic';
import entries from './entries';
import entryKinds from './entryKinds';
import feeds from './feeds';
import imports from './imports';
import kpis from './kpis';
import projects from './projects';
import questions from './questions';
import report from './report';
import teams from './teams';

export default {
    ...common,
    ...account,
    ...teams,
    ...questions,
    ...projects,
    ...kpis,
    ...economic,
    ...entries,
    ...entryKinds,
    ...imports,
    ...feeds,
    ...report,
};
