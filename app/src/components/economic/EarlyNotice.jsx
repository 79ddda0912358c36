import { earlyNoticeText } from '../../utils/economicText';
import Notice from '../Notice';

const EarlyNotice = ({ project, economic }) =>
    economic.earlyNotice && <Notice tone="warn" icon="trending-down" message={earlyNoticeText(project, economic)} />;

export default EarlyNotice;
