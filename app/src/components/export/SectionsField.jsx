import { useController } from 'react-hook-form';
import { REPORT_SECTIONS } from '../../../../domain/vocabulary';
import { t } from '../../locales';
import Labelled from '../form/Labelled';
import SwitchRow from '../primitives/SwitchRow';

const SectionsField = ({ offered }) => {
    const { field, fieldState } = useController({ name: 'sections' });
    const turn = (section, isOn) =>
        field.onChange(REPORT_SECTIONS.filter((other) => (other === section ? isOn : field.value.includes(other))));
    return (
        <Labelled label={t('export.sections')} error={fieldState.error?.message}>
            {offered.map((section) => (
                <SwitchRow
                    key={section}
                    title={t(`export.sectionNames.${section}`)}
                    hint={t(`export.sectionHints.${section}`)}
                    value={field.value.includes(section)}
                    onChange={(isOn) => turn(section, isOn)}
                />
            ))}
        </Labelled>
    );
};

export default SectionsField;
