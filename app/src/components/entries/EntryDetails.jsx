import { clockOf } from '../../../../domain/history';
import { kindText } from '../../entryKinds';
import { t } from '../../locales';
import Card from '../primitives/Card';
import Notice from '../primitives/Notice';
import Screen from '../screen/Screen';
import ScrollBody from '../screen/ScrollBody';
import EntryLine from './EntryLine';
import PurchaseRow from './PurchaseRow';

/** An entry for those who may not change it, with the reason. */
const EntryDetails = ({ dashboard: { project, today }, entry, lines }) => (
    <Screen title={kindText(entry.kind, 'title')} subtitle={project.name}>
        <ScrollBody>
            <Card>
                <EntryLine entry={entry} today={clockOf(project, today)} isWhole />
                <PurchaseRow project={project} entry={entry} lines={lines} />
                <Notice
                    icon="lock"
                    message={t(project.status === 'archived' ? 'life.readOnly' : 'entryForm.notYours')}
                />
            </Card>
        </ScrollBody>
    </Screen>
);

export default EntryDetails;
