import Notice from '../primitives/Notice';

const SHOWN = 5;

const Failures = ({ failures }) =>
    failures
        .slice(0, SHOWN)
        .map(({ file, reason }, place) => <Notice key={place} role="alert" tone="bad" title={file} message={reason} />);

export default Failures;
