import { useNavigation } from '@react-navigation/native';
import { useFormState, useWatch } from 'react-hook-form';
import { Divider } from 'react-native-paper';
import { isOrder } from '../../../../domain/costLines';
import { kindText } from '../../entryKinds';
import { useAccess } from '../../hooks/useAccess';
import { useEntryActions } from '../../hooks/useEntryActions';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useQueuedActions } from '../../hooks/useQueuedActions';
import { t } from '../../locales';
import FormScreen from '../form/FormScreen';
import Column from '../primitives/Column';
import RoundButton from '../primitives/RoundButton';
import Segmented from '../primitives/Segmented';
import CostEffect from './CostEffect';
import EntryFields from './EntryFields';
import MoveEntryRow from './MoveEntryRow';
import PurchaseRow from './PurchaseRow';

const titleOf = ({ isNew, preset, kind, line }) => {
    if (!isNew) return kind === 'cost' && line === 'expected' ? t('entryForm.editOrder') : kindText(kind, 'edit');
    if (!preset.parentId) return t('entryForm.newTitle');
    return t(preset.line === 'credit' ? 'costLines.credit' : 'purchase.bill');
};

const EntryEditor = ({ dashboard, preset, saved, lines, isPartial, queued }) => {
    const { project } = dashboard;
    const { form, rulesFor, kinds, known, save, saveAndAddAnother } = useEntryForm({
        dashboard,
        preset,
        saved,
        lines,
        queued,
    });
    const savedActions = useEntryActions(project, saved);
    const queuedActions = useQueuedActions(queued, useNavigation().goBack);
    const { askToDelete, askToMove, isBusy } = queued ? queuedActions : savedActions;
    const { offlineReason } = useAccess(project.teamId);
    const [id, kind, line] = useWatch({ control: form.control, name: ['id', 'kind', 'line'] });
    const { isDirty, isSubmitting } = useFormState({ control: form.control });
    const isNew = !saved && !queued;
    const isFree = isNew && !preset.parentId;
    // An order has these on its own screen.
    const hasActions = saved && !isOrder(saved);
    const disabledReason = saved && offlineReason;

    const changeKind = (next) => {
        form.clearErrors();
        form.reset({ ...form.getValues(), kind: next }, { keepDefaultValues: true, keepDirty: true });
    };
    const movesMoney = kinds.includes('cost') && (kind === 'cost' || kind === 'log');
    const effect = movesMoney && !(saved && isPartial) && (
        <CostEffect
            dashboard={dashboard}
            rulesFor={rulesFor}
            before={saved}
            known={known}
            subject={t(`effect.subjects.${saved ? 'change' : kind === 'log' ? kind : line}`)}
        />
    );

    return (
        <FormScreen
            form={form}
            title={titleOf({ isNew, preset, kind, line })}
            subtitle={project.name}
            right={
                (hasActions || queued) && (
                    <RoundButton
                        glass
                        icon="trash-2"
                        label={t('entryForm.delete')}
                        disabled={Boolean(disabledReason) || isBusy}
                        onPress={askToDelete}
                    />
                )
            }
            below={
                isFree && (
                    <Segmented
                        label={t('entryForm.kind')}
                        options={kinds.map((value) => ({ value, label: kindText(value, 'name') }))}
                        value={kind}
                        onChange={changeKind}
                    />
                )
            }
            submit={{ label: t('common.save'), onPress: save }}
            secondary={isFree && { label: t('entryForm.saveAndAdd'), onPress: saveAndAddAnother }}
            summary={!isSubmitting && effect}
            disabledReason={disabledReason}
            asksBeforeLeaving={!isBusy}
        >
            <EntryFields key={id} kind={kind} project={project} known={known} autoFocus={isNew} />
            {hasActions && (
                <Column gap="xs">
                    <Divider bold />
                    <PurchaseRow
                        project={project}
                        entry={saved}
                        lines={lines}
                        disabledReason={isDirty ? t('move.saveFirst') : undefined}
                    />
                    <MoveEntryRow
                        project={project}
                        disabledReason={isDirty ? t('move.saveFirst') : offlineReason}
                        onChoose={askToMove}
                    />
                </Column>
            )}
            {queued && (
                <Column gap="xs">
                    <Divider bold />
                    <MoveEntryRow
                        project={project}
                        disabledReason={isDirty ? t('move.saveFirst') : undefined}
                        onChoose={askToMove}
                    />
                </Column>
            )}
        </FormScreen>
    );
};

export default EntryEditor;
