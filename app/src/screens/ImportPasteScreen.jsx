import { InvalidInput } from '../../../domain/schemas/check';
import FormScreen from '../components/form/FormScreen';
import TextField from '../components/form/TextField';
import Failures from '../components/imports/Failures';
import Reading from '../components/imports/Reading';
import { useAccess } from '../hooks/useAccess';
import { useImportReading } from '../hooks/useImportReading';
import { useTypedForm } from '../hooks/useTypedForm';
import { t } from '../locales';

// Not trimmed: a first cell may be empty.
const validate = (typed) => {
    if (typed.text.trim() === '') throw new InvalidInput({ text: t('imports.paste.needed') });
    return typed;
};

const ImportPasteScreen = ({ route: { params }, navigation }) => {
    const { teamId } = params;
    const { offlineReason } = useAccess(teamId);
    const { form, submitWith } = useTypedForm({ defaultValues: { text: '' }, rulesFor: () => ({ validate }) });
    const { read, reading, failures } = useImportReading(params, () => navigation.replace('ImportReview', { teamId }));
    if (reading) return <Reading {...reading} />;

    const submit = submitWith(({ text }) =>
        read([{ name: t('imports.paste.name'), size: text.length, read: async () => text }]),
    );
    return (
        <FormScreen
            form={form}
            title={t('imports.paste.title')}
            submit={{ label: t('imports.paste.read'), onPress: submit }}
            summary={<Failures failures={failures} />}
            disabledReason={offlineReason}
        >
            <TextField
                name="text"
                multiline
                rows={10}
                autoFocus
                autoCapitalize="none"
                autoCorrect={false}
                label={t('imports.paste.label')}
                hint={t('imports.paste.hint')}
            />
        </FormScreen>
    );
};

export default ImportPasteScreen;
