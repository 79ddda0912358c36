import { HEALTH_LOOK } from '../../constants/appearance';
import { t } from '../../locales';
import Pill from '../primitives/Pill';

const HealthPill = ({ health, label }) => <Pill label={label ?? t(`health.${health}`)} {...HEALTH_LOOK[health]} />;

export default HealthPill;
