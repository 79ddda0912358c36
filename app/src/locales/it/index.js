import account from './account';
import common from './common';
import economic from './economic';
import entries from './entries';
import kpis from './kpis';
import projects from './projects';
import report from './report';

export default { ...common, ...account, ...projects, ...kpis, ...economic, ...entries, ...report };
