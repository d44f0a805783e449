import { Badge } from '../../../components';

const TONES = { dns: 'neutral', dnf: 'warning', dsq: 'danger' };

/** DNS, DNF and DSQ are the codes on result lists in every language. */
const ResultStatusBadge = ({ status }) =>
  status ? <Badge label={status.toUpperCase()} tone={TONES[status]} /> : null;

export default ResultStatusBadge;
