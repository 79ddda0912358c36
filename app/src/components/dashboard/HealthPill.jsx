import { HEALTH_LOOK } from '../../constants/appearance';
import { t } from '../../locales';
import Pill from '../primitives/Pill';

const HealthPill = ({ health, label = t(`health.${health}`) }) => <Pill label={label} {...HEALTH_LOOK[health]} />;

export default HealthPill;
