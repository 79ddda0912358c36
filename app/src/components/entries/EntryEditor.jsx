import { useWatch } from 'react-hook-form';
import { ENTRY_KINDS } from '../../../../domain/vocabulary';
import { useAccess } from '../../hooks/useAccess';
import { useEntryForm } from '../../hooks/useEntryForm';
import { optionsFrom, t } from '../../locales';
import FormScreen from '../form/FormScreen';
import RoundButton from '../RoundButton';
import Segmented from '../Segmented';
import CostEffect from './CostEffect';
import EntryFields from './EntryFields';

const EntryEditor = ({ dashboard, preset, saved, rejected }) => {
    const { project } = dashboard;
    const { form, rulesFor, save, saveAndAddAnother, askToDelete, isDeleting } = useEntryForm({
        project,
        preset,
        saved,
        rejected,
    });
    const { offlineReason } = useAccess(project.teamId);
    const [id, kind, line] = useWatch({ control: form.control, name: ['id', 'kind', 'line'] });
    const isNew = !saved && !rejected;
    const disabledReason = saved && offlineReason;

    const changeKind = (next) => {
        form.clearErrors();
        form.reset({ ...form.getValues(), kind: next }, { keepDefaultValues: true, keepDirty: true });
    };
    const effect = kind === 'cost' && (
        <CostEffect
            dashboard={dashboard}
            rulesFor={rulesFor}
            changeOf={(cost) => ({ added: [cost], removed: saved ? [saved] : [] })}
            subject={t(`effect.subjects.${saved ? 'change' : line}`)}
        />
    );

    return (
        <FormScreen
            form={form}
            title={t(isNew ? 'entryForm.newTitle' : `entryForm.editTitles.${kind}`)}
            subtitle={project.name}
            right={
                saved && (
                    <RoundButton
                        glass
                        icon="trash-2"
                        label={t('entryForm.delete')}
                        disabled={Boolean(disabledReason) || isDeleting}
                        onPress={askToDelete}
                    />
                )
            }
            below={
                isNew && (
                    <Segmented
                        label={t('entryForm.kind')}
                        options={optionsFrom(ENTRY_KINDS, 'entryKinds')}
                        value={kind}
                        onChange={changeKind}
                    />
                )
            }
            submit={{ label: t('common.save'), onPress: save }}
            secondary={isNew && { label: t('entryForm.saveAndAdd'), onPress: saveAndAddAnother }}
            summary={!form.formState.isSubmitting && effect}
            disabledReason={disabledReason}
            asksBeforeLeaving={!isDeleting}
        >
            <EntryFields key={id} kind={kind} autoFocus={isNew} />
        </FormScreen>
    );
};

export default EntryEditor;
