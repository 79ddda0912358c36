import { KIND_VIEWS } from '../../entryKinds';
import CostFields from '../costs/CostFields';
import ChoiceField from '../form/ChoiceField';
import FieldPair from '../form/FieldPair';
import TextField from '../form/TextField';
import EntryDateField from './EntryDateField';

const Field = ({ field: { isFirst, ...props }, project, autoFocus }) => {
    if (props.name === 'date') return <EntryDateField project={project} hint={props.hint} />;
    return props.options ? <ChoiceField {...props} /> : <TextField {...props} autoFocus={isFirst && autoFocus} />;
};

/** A list within a kind's `fields` shares a line. */
const EntryFields = ({ kind, known, ...shared }) => {
    if (kind === 'cost') return <CostFields known={known} {...shared} />;
    const drawn = (field) => <Field key={`${kind} ${field.name}`} field={field} {...shared} />;
    return KIND_VIEWS[kind].fields.map((field) =>
        Array.isArray(field) ? (
            <FieldPair key={field[0].name} minWidth={130}>
                {field.map(drawn)}
            </FieldPair>
        ) : (
            drawn(field)
        ),
    );
};

export default EntryFields;
